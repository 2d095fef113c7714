import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';
import { hideToast } from './toast';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays below the content. It must add the bottom inset, as FooterAction does. */
  footer?: ReactNode;
  /** Pass false when the content has its own scroll view. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, footer, isScrollable = true, children }: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The previous action's toast would cover the sheet's last row.
  useEffect(() => hideToast(), []);

  return (
    <Overlay label={title} placement="bottom" onDismiss={onClose}>
      <SheetPanel title={title} onClose={onClose}>
        {isScrollable ? (
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer || <View style={{ height: bottom + 8 }} />}
      </SheetPanel>
    </Overlay>
  );
}

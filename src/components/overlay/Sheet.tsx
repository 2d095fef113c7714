import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';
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
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  // The previous action's toast would cover the sheet's last row.
  useEffect(() => hideToast(), []);

  return (
    <Overlay label={title} placement="bottom" onDismiss={onClose}>
      <View
        className="shrink overflow-hidden rounded-t-sheet bg-surface"
        style={{ paddingBottom: footer ? 0 : bottom + 8 }}
      >
        <View className="min-h-14 flex-row items-center border-b border-border pl-[52px] pr-1">
          <Text
            role="heading"
            variant="subheading"
            weight="bold"
            numberOfLines={2}
            className="flex-1 text-center"
          >
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} color="secondary" onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer}
      </View>
    </Overlay>
  );
}

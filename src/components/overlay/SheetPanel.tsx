import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useDragToClose } from './use-drag-to-close';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's surface and header. Only the header drags, so the gesture never competes with a scroll view. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  return (
    <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
      <View className="shrink overflow-hidden rounded-t-sheet bg-surface">
        <GestureDetector gesture={dragGesture}>
          <View className="min-h-[60px] flex-row items-center border-b border-border pl-[52px] pr-1 pt-2">
            <View className="absolute inset-x-0 top-1.5 items-center">
              <View className="h-1 w-9 rounded-full bg-disabled" />
            </View>
            <Text
              role="heading"
              variant="subheading"
              weight="bold"
              numberOfLines={2}
              className="my-1.5 flex-1 text-center"
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} color="secondary" onPress={onClose} />
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}

import type { ViewStyle } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/theme/effects';

/** A shorter movement is still a tap on the close button. */
const ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 96;
/** The release velocity is extrapolated for this long, so that a short flick also closes. */
const PROJECTION_SECONDS = 0.15;

interface DragToClose {
  dragGesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
}

export function useDragToClose(onClose: () => void): DragToClose {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const shouldClose = !canceled && translationY + velocityY * PROJECTION_SECONDS > CLOSE_DISTANCE;
      if (shouldClose) scheduleOnRN(onClose);
      // `onClose` can keep the sheet open, so the offset always resets. The delay lets an exit finish first.
      const resetAnimation = withTiming(0, {
        duration: MOTION_DURATION_MS,
        reduceMotion: ReduceMotion.System,
      });
      offsetY.set(
        shouldClose ? withDelay(MOTION_DURATION_MS, resetAnimation, ReduceMotion.Never) : resetAnimation,
      );
    },
  });

  return { dragGesture, dragStyle };
}

import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/effects';

import { clampOffset, INITIAL_ZOOM, type Point, scaleZoom, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_FACTOR = 2.5;
/** Without a limit, two quick pans would count as a double tap. */
const MAX_TAP_DISTANCE = 32;

interface ZoomableImageProps {
  source: ImageProps['source'];
  /** Read by screen readers. */
  label: string;
}

/** Fills its parent. A pinch or a double tap zooms it, and a drag pans it. */
export function ZoomableImage({ source, label }: ZoomableImageProps): ReactNode {
  const viewport = useSharedValue<Size>({ width: 0, height: 0 });
  const aspectRatio = useSharedValue(1);
  const zoom = useSharedValue(INITIAL_ZOOM);

  function computeScaledZoom(factor: number, focalPoint: Point): Zoom {
    'worklet';
    const scaledZoom = scaleZoom(zoom.get(), factor, focalPoint, viewport.get());
    return clampOffset(scaledZoom, aspectRatio.get(), viewport.get());
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.set(computeScaledZoom(scaleChange, { x: focalX, y: focalY })),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, aspectRatio.get(), viewport.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (tapPoint) => {
      const targetZoom = zoom.get().scale > 1 ? INITIAL_ZOOM : computeScaledZoom(DOUBLE_TAP_FACTOR, tapPoint);
      zoom.set(withTiming(targetZoom, { duration: MOTION_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            style={{ flex: 1 }}
            onLoad={({ source: { width, height } }) => aspectRatio.set(width / height)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

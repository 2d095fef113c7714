import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/theme/effects';

import type { OverlayProps } from './overlay-context';
import { useBackButton } from './use-back-button';
import { useScreenReaderFocus } from './use-screen-reader-focus';

const SHEET_TOP_MARGIN = 24;

const styles = StyleSheet.create({
  bottom: { flexShrink: 1, marginTop: 'auto' },
  center: { flexShrink: 1, margin: 'auto', maxWidth: '90%' },
  fill: { flex: 1 },
});

interface OverlayLayerProps extends OverlayProps {
  id: string;
  isOpen: boolean;
  isTopmost: boolean;
  onExited: (id: string) => void;
}

/** One overlay's backdrop, position and motion. Only the topmost layer takes input. */
export function OverlayLayer({
  id,
  isOpen,
  isTopmost,
  onExited,
  label,
  placement,
  onDismiss,
  children,
}: OverlayLayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const layerRef = useRef<ComponentRef<typeof View>>(null);
  useBackButton(isTopmost, onDismiss);
  useScreenReaderFocus(layerRef, label, isTopmost);

  useEffect(() => {
    const timing = {
      duration: MOTION_DURATION_MS,
      easing: isOpen ? Easing.out(Easing.cubic) : Easing.in(Easing.quad),
    };
    progress.set(
      withTiming(isOpen ? 1 : 0, timing, () => {
        if (!isOpen) scheduleOnRN(onExited, id);
      }),
    );
  }, [id, isOpen, onExited, progress]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() =>
    placement === 'bottom'
      ? { transform: [{ translateY: `${100 * (1 - progress.get())}%` as const }] }
      : { opacity: progress.get(), transform: [{ scale: 0.96 + 0.04 * progress.get() }] },
  );

  return (
    <View
      ref={layerRef}
      collapsable={false}
      aria-hidden={!isTopmost}
      className="absolute inset-0 overflow-hidden"
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-scrim" />
      </Animated.View>
      {/* The keyboard covers the bottom inset that a sheet's footer already adds. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, placement === 'bottom' && { paddingTop: insets.top + SHEET_TOP_MARGIN }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} className="absolute inset-0" />
        <Animated.View
          role={placement === 'center' ? 'alertdialog' : 'dialog'}
          aria-modal={isTopmost}
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles[placement], contentStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap, which would otherwise press a button under the overlay. */}
      {!isOpen && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}

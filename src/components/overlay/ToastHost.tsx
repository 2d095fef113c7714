import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/theme/effects';
import { ThemeScope, useTheme } from '@/theme/ThemeProvider';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { TONE_ICONS } from '../tone-icons';
import { hideToast, useToastStore } from './toast';

const TOAST_TIMEOUT_MS = 4000;
const ERROR_TOAST_TIMEOUT_MS = 7000;
/** Clears both the tab bar and a footer action. */
const BOTTOM_OFFSET = 84;
const CONTAINER_STYLE = { position: 'absolute', left: 24, right: 24, pointerEvents: 'none' } as const;

export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const content = useToastStore((state) => state.content);
  const tone = content?.tone ?? 'success';

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility([content.title, content.message].filter(Boolean).join('. '));
    const timeout = setTimeout(
      hideToast,
      content.tone === 'danger' ? ERROR_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <KeyboardStickyView style={[CONTAINER_STYLE, { bottom: bottom + BOTTOM_OFFSET }]}>
      {content && (
        <Animated.View
          accessible
          role="status"
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={[FLOATING_SHADOW, { borderRadius: 28, backgroundColor: colors.toast }]}
        >
          <ThemeScope colorScheme="dark" className="min-h-[52px] flex-row items-center gap-3 py-2 pl-4 pr-5">
            <Icon name={TONE_ICONS[tone]} size={24} color={tone} />
            <View className="flex-1">
              <Text variant="label" weight="bold" color="on-fill">
                {content.title}
              </Text>
              {content.message ? (
                <Text variant="caption" color="title" numberOfLines={2}>
                  {content.message}
                </Text>
              ) : null}
            </View>
          </ThemeScope>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

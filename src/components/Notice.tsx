import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/colors';

import type { Action } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';
import { TONE_ICONS } from './tone-icons';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  /** Makes the whole notice a button. Use it or `action`, not both. */
  onPress?: () => void;
  className?: string;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  onPress,
  className,
}: NoticeProps): ReactNode {
  const foreground = tone === 'neutral' ? 'body' : TONE_COLORS[tone].foreground;
  const content = (
    <TintedView tone={tone} className="min-h-12 flex-row items-center gap-2 rounded-control p-3">
      <View className="flex-1 flex-row gap-2.5">
        <Icon name={icon} color={foreground} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" weight={message ? 'bold' : 'semibold'} color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
          {action && <Button variant="outline" size="small" className="-mb-1.5 self-start" {...action} />}
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={foreground} />}
    </TintedView>
  );

  return onPress ? (
    <Touchable onPress={onPress} className={className}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" className={className}>
      {content}
    </View>
  );
}

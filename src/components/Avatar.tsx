import type { ReactNode } from 'react';

import { type Tone, TONE_COLORS } from '@/theme/colors';

import { getInitials } from './initials';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'primary', size = 40 }: AvatarProps): ReactNode {
  return (
    <TintedView
      aria-hidden
      tone={tone}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size }}
    >
      <Text
        size={size > 48 ? 20 : 14}
        weight="bold"
        color={TONE_COLORS[tone].foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </TintedView>
  );
}

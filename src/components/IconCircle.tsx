import type { ReactNode } from 'react';

import { type Tone, TONE_COLORS } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { TintedView } from './TintedView';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactNode {
  return (
    <TintedView
      tone={tone}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={TONE_COLORS[tone].foreground} />
    </TintedView>
  );
}

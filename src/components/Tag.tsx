import type { ReactNode } from 'react';

import { type Tone, TONE_COLORS } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

const SIZES = {
  small: { sizeClassName: 'gap-1 px-2.5 py-[3px]', fontSize: 12 },
  large: { sizeClassName: 'gap-1.5 px-3 py-1', fontSize: 14 },
} as const;

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Marks a live status. */
  dot?: boolean;
  size?: keyof typeof SIZES;
}

export function Tag({ label, tone = 'neutral', icon, dot, size = 'small' }: TagProps): ReactNode {
  const { foreground } = TONE_COLORS[tone];
  const { sizeClassName, fontSize } = SIZES[size];
  return (
    <TintedView tone={tone} className={`max-w-full flex-row items-center rounded-full ${sizeClassName}`}>
      {dot && <Icon name="ellipse" size={fontSize - 3} color={foreground} />}
      {icon && <Icon name={icon} size={fontSize + 2} color={foreground} />}
      <Text size={fontSize} weight="bold" color={foreground} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </TintedView>
  );
}

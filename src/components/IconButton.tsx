import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/colors';
import { FLOATING_SHADOW } from '@/theme/effects';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', color: 'title' },
  filled: { className: 'bg-primary', color: 'on-fill' },
  surface: { className: 'bg-surface', color: 'accent' },
  floating: { className: 'border border-border bg-surface', color: 'title' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  iconSize?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = VARIANTS[variant].color,
  iconSize = 24,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full ${VARIANTS[variant].className}`}
      style={variant === 'floating' ? FLOATING_SHADOW : undefined}
    >
      <Icon name={icon} size={iconSize} color={disabled ? 'disabled' : color} />
    </Touchable>
  );
}

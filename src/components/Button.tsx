import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonAppearance {
  faceClassName: string;
  color: ColorToken;
}

const VARIANTS = {
  primary: { faceClassName: 'bg-primary px-4', color: 'on-fill' },
  outline: { faceClassName: 'border border-border bg-surface px-4', color: 'body' },
  tonal: { faceClassName: 'bg-primary-tonal px-4', color: 'accent' },
  danger: { faceClassName: 'bg-danger-fill px-4', color: 'on-fill' },
  text: { faceClassName: '', color: 'accent' },
} satisfies Record<string, ButtonAppearance>;

const SIZES = {
  large: { sizeClassName: 'min-h-[52px] gap-2 rounded-control', fontSize: 16, iconSize: 20 },
  small: { sizeClassName: 'min-h-9 gap-1.5 rounded-full', fontSize: 14, iconSize: 16 },
} as const;

type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  className?: string;
  'aria-label'?: string;
}

function getAppearance(variant: ButtonVariant, disabled: boolean): ButtonAppearance {
  if (!disabled) return VARIANTS[variant];
  return { faceClassName: variant === 'text' ? '' : 'bg-muted px-4', color: 'disabled' };
}

export function Button({
  label,
  onPress,
  icon,
  disabled = false,
  loading = false,
  variant = 'primary',
  size = 'large',
  className = '',
  'aria-label': accessibleName = label,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { faceClassName, color } = getAppearance(variant, disabled);
  const { sizeClassName, fontSize, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      className={`min-h-12 min-w-12 justify-center ${className}`}
    >
      <View className={`flex-row items-center justify-center py-1 ${sizeClassName} ${faceClassName}`}>
        {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!loading && icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text size={fontSize} weight="bold" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

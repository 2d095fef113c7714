import type { ReactNode } from 'react';

import { FLOATING_SHADOW } from '@/theme/effects';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 min-h-[52px] flex-row items-center gap-2 self-center rounded-full bg-primary pl-5 pr-6"
      style={FLOATING_SHADOW}
    >
      <Icon name="add" size={22} color="on-fill" />
      <Text size={16} weight="bold" color="on-fill">
        {label}
      </Text>
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getBorderClassName } from './border-class';

interface PickerButtonProps {
  /** Screen readers read it before `text`. */
  label: string;
  text: string;
  icon: IconName;
  isOpen: boolean;
  isInvalid: boolean;
  isPlaceholder?: boolean;
  onPress: () => void;
  className?: string;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({
  label,
  text,
  icon,
  isOpen,
  isInvalid,
  isPlaceholder,
  onPress,
  className = '',
}: PickerButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      aria-expanded={isOpen}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-[50px] flex-row items-center gap-2 rounded-control border bg-surface px-3.5 ${getBorderClassName({ isInvalid, isActive: isOpen })} ${className}`}
    >
      <Icon name={icon} size={18} color={isOpen ? 'accent' : 'secondary'} />
      <Text size={16} color={isPlaceholder ? 'secondary' : 'title'} tabular className="shrink">
        {text}
      </Text>
    </Touchable>
  );
}

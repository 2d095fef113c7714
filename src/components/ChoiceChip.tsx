import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipFaceProps {
  label: string;
  selected?: boolean;
  trailingIcon?: IconName;
}

/** A chip without press handling, for a control that handles presses itself. */
export function ChipFace({ label, selected, trailingIcon }: ChipFaceProps): ReactNode {
  const color = selected ? 'accent' : 'title';
  const stateClassName = selected ? 'border-primary-tonal bg-primary-tonal' : 'border-border bg-surface';
  return (
    <View
      className={`min-h-9 flex-row items-center justify-center gap-0.5 rounded-full border pl-3 ${trailingIcon ? 'pr-2' : 'pr-3'} ${stateClassName}`}
    >
      <Text
        size={14}
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );
}

interface ChoiceChipProps extends ChipFaceProps {
  onPress: () => void;
  'aria-label'?: string;
}

export function ChoiceChip({
  onPress,
  'aria-label': accessibleName,
  ...faceProps
}: ChoiceChipProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibleName ?? faceProps.label}
      accessibilityState={{ selected: faceProps.selected }}
      onPress={onPress}
      className="min-h-12 max-w-full justify-center"
    >
      <ChipFace {...faceProps} />
    </Touchable>
  );
}

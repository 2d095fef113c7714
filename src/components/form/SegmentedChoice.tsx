import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/colors';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

const SELECTED_CLASSES: Record<Tone, string> = {
  neutral: 'border-secondary bg-muted',
  primary: 'border-accent bg-primary-soft',
  success: 'border-success bg-success-tint',
  warning: 'border-warning bg-warning-tint',
  danger: 'border-danger bg-danger-tint',
};

export type ChoiceValue = string | number | boolean;

interface ChoiceOption<Value extends ChoiceValue> {
  value: Value;
  label: string;
  /** `tone` and `icon` apply while the option is selected. */
  tone?: Tone;
  icon?: IconName;
}

export interface SegmentedChoiceProps<Value extends ChoiceValue> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isLabelProminent?: boolean;
}

export function SegmentedChoice<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  isLabelProminent,
  ...fieldProps
}: SegmentedChoiceProps<Value>): ReactNode {
  function selectOption(optionValue: Value): void {
    // The previous field's keyboard would cover the next choices.
    Keyboard.dismiss();
    onChange(optionValue);
  }

  return (
    <FieldFrame {...fieldProps} labelVariant={isLabelProminent ? 'subheading' : 'label'}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row gap-2">
        {options.map(({ tone = 'primary', ...option }) => {
          const isSelected = option.value === value;
          const color = isSelected ? TONE_COLORS[tone].foreground : 'body';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => selectOption(option.value)}
              className={`min-h-12 flex-1 flex-row items-center justify-center gap-1 rounded-control border p-1 ${isSelected ? SELECTED_CLASSES[tone] : 'border-border bg-surface'}`}
            >
              {isSelected && option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text
                size={options.length > 2 ? 14 : 15}
                weight={isSelected ? 'bold' : 'regular'}
                color={color}
                className="shrink text-center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTheme } from '@/theme/ThemeProvider';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { getBorderClassName } from './border-class';
import { FieldFrame, type FieldProps } from './FieldFrame';

const VARIANTS = {
  boxed: { boxClassName: 'rounded-control border', inputClassName: 'min-h-12 px-3.5 text-[16px]' },
  large: {
    boxClassName: 'rounded-control border',
    inputClassName: 'min-h-[66px] px-3.5 text-[36px] font-bold',
  },
  code: {
    boxClassName: 'rounded-control border',
    inputClassName: 'min-h-[60px] px-3.5 text-[24px] font-bold tracking-[6px]',
  },
  underlined: { boxClassName: '-mt-2 border-b', inputClassName: 'min-h-12 px-0 text-[18px]' },
};

const NEXT_FIELD_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className' | 'onFocus' | 'onBlur'> {
  variant?: keyof typeof VARIANTS;
  unit?: string;
  isPassword?: boolean;
  /** Marks a valid value that calls for attention, such as a positive alcohol reading. */
  isAlarming?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isLabelHidden,
  isOptional,
  className,
  variant = 'boxed',
  unit,
  isPassword,
  isAlarming,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { boxClassName, inputClassName } = VARIANTS[variant];
  const borderClassName = getBorderClassName({
    isInvalid: Boolean(error || isAlarming),
    isActive: isFocused,
  });

  return (
    <FieldFrame
      {...{ label, error, hint, isLabelHidden, isOptional, className }}
      labelVariant={variant === 'underlined' ? 'caption' : 'label'}
    >
      <View className={`flex-row items-center bg-surface ${boxClassName} ${borderClassName}`}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 outline-none ${inputClassName} ${inputProps.multiline ? 'h-24 py-3' : 'py-0'} ${isAlarming ? 'text-danger' : 'text-title'}`}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(isPassword && {
            secureTextEntry: !isPasswordVisible,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...(inputProps.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
        {unit ? (
          <Text size={16} color="secondary" className="pr-3.5">
            {unit}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'eye-outline' : 'eye-off-outline'}
            iconSize={22}
            color="secondary"
            label={t(isPasswordVisible ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Tags or figures, inside the pressable area. */
  trailing?: ReactNode;
  /** A button or switch. It sits beside the pressable area, because screen readers skip nested controls. */
  control?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio option. */
  selected?: boolean;
  hasChevron?: boolean;
  hasDivider?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

function getStateColor({ disabled, destructive, selected }: ListRowProps): ColorToken | undefined {
  if (disabled) return 'disabled';
  if (destructive) return 'danger';
  return selected ? 'accent' : undefined;
}

function RowContent(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    icon,
    leading,
    value,
    trailing,
    selected,
    onPress,
    hasChevron = Boolean(onPress),
  } = props;
  const stateColor = getStateColor(props);
  return (
    <>
      {icon && <Icon name={icon} size={22} color={stateColor ?? 'secondary'} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" color={stateColor}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text variant="caption">{subtitle}</Text> : subtitle}
      </View>
      {value ? (
        <Text color="secondary" numberOfLines={2} className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
      {selected && <Icon name="checkmark" size={22} color="accent" />}
      {hasChevron && !props.disabled && <Icon name="chevron-forward" size={18} color="disabled" />}
    </>
  );
}

export function ListRow(props: ListRowProps): ReactNode {
  const { control, onPress, selected, disabled, hasDivider = true } = props;
  const contentClassName = `min-h-16 flex-1 flex-row items-center gap-3 py-3 pl-4 ${control ? 'pr-1' : 'pr-4'}`;
  return (
    <View className={`flex-row items-center ${hasDivider ? 'border-b border-muted' : ''}`}>
      {onPress ? (
        <Touchable
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          feedback="highlight"
          disabled={disabled}
          onPress={onPress}
          className={contentClassName}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View className={contentClassName}>
          <RowContent {...props} />
        </View>
      )}
      {control && <View className="flex-row items-center pr-1">{control}</View>}
    </View>
  );
}

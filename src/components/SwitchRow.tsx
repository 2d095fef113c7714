import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hasDivider?: boolean;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      control={
        <View className="px-3">
          <Switch
            accessible
            // The native Switch does not read `aria-label`.
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            trackColor={{ false: colors.disabled, true: colors.primary }}
            thumbColor={colors['on-fill']}
            hitSlop={12}
          />
        </View>
      }
    />
  );
}

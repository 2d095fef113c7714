import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

export interface TabProps extends TouchableProps {
  selected: boolean;
  index: number;
  tabCount: number;
}

/** One tab of a `tablist`. iOS has no trait for the role `tab`, so VoiceOver reads a value instead. */
export function Tab({ selected, index, tabCount, ...touchableProps }: TabProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-valuetext={Platform.OS === 'ios' ? t('tabs.position', { number: index + 1, tabCount }) : undefined}
      {...touchableProps}
    />
  );
}

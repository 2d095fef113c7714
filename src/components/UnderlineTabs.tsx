import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tab } from './Tab';
import { Text } from './Text';

interface UnderlineTabsProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  // Three equal tabs would wrap a long label.
  const widthClassName = tabs.length > 2 ? 'shrink grow' : 'flex-1';
  return (
    <View role="tablist" className="flex-row border-b border-border">
      {tabs.map((tab, index) => {
        const isSelected = tab.value === value;
        return (
          <Tab
            key={tab.value}
            selected={isSelected}
            index={index}
            tabCount={tabs.length}
            onPress={() => onChange(tab.value)}
            className={`-mb-px min-h-12 justify-center border-b-2 px-2 ${widthClassName} ${isSelected ? 'border-accent' : 'border-transparent'}`}
          >
            <Text weight="semibold" color={isSelected ? 'accent' : 'secondary'} className="text-center">
              {tab.label}
            </Text>
          </Tab>
        );
      })}
    </View>
  );
}

import { type ReactNode, useState } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { MenuSheet } from '@/components/overlay/MenuSheet';

interface PreferenceRowProps<Value> {
  title: string;
  icon: IconName;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PreferenceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const items = options.map(({ value: optionValue, ...option }) => ({
    ...option,
    selected: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={items.find((item) => item.selected)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}

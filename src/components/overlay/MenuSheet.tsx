import type { ReactNode } from 'react';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  destructive?: boolean;
  /** Set on every item of a single-choice menu. */
  selected?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** Closes before it runs an item, so that the item can open the next overlay. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(({ label, description, onPress, ...rowProps }, itemIndex) => (
        <ListRow
          key={itemIndex}
          title={label}
          subtitle={description}
          hasChevron={false}
          hasDivider={itemIndex < items.length - 1}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}

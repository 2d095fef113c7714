import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/overlay/MenuSheet';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import type { InspectionItem } from '@/domain/inspection';
import { useServices } from '@/services/ServicesProvider';

import { reorderInspectionItems } from './list-requests';

interface MoveItemSheetProps {
  item: InspectionItem;
  /** The checklist in order, including `item`. */
  activeItems: InspectionItem[];
  onClose: () => void;
}

export function MoveItemSheet({ item, activeItems, onClose }: MoveItemSheetProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const otherItems = activeItems.filter(({ id }) => id !== item.id);
  const positionLabels = [t('items.first'), ...otherItems.map(({ label }) => t('items.after', { label }))];

  async function moveItem(newIndex: number): Promise<void> {
    const itemIds = otherItems.map(({ id }) => id);
    itemIds.splice(newIndex, 0, item.id);
    await reorderInspectionItems(services, itemIds);
    showToast({ title: t('items.moved', { position: newIndex + 1 }), message: item.label });
  }

  return (
    <MenuSheet
      title={t('items.moveTitle', { label: item.label })}
      items={positionLabels.map((label, index) => ({
        label,
        selected: activeItems[index]?.id === item.id,
        onPress: () => moveItem(index).catch(showErrorToast),
      }))}
      onClose={onClose}
    />
  );
}

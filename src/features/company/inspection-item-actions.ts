import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { listInspectionItems } from '@/database/company-lists';
import type { InspectionItem } from '@/domain/inspection';
import { i18n } from '@/i18n/i18n';
import type { AppServices } from '@/services/app-services';

import { reorderInspectionItems, updateInspectionItem } from './list-requests';

const t = i18n.getFixedT(null, 'company');

/** `newIndex` counts the active items. */
export async function moveItem(services: AppServices, item: InspectionItem, newIndex: number): Promise<void> {
  const activeItems = listInspectionItems(services.session.getUserDatabase());
  const itemIds = activeItems.map(({ id }) => id).filter((id) => id !== item.id);
  itemIds.splice(newIndex, 0, item.id);
  await reorderInspectionItems(services, itemIds);
  showToast({ title: t('items.moved', { position: newIndex + 1 }), message: item.label });
}

export async function archiveItem(services: AppServices, item: InspectionItem): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('archive.question', { name: item.label }),
    message: t('items.archiveMessage'),
    confirmLabel: t('archive.archive'),
    destructive: true,
  });
  if (!isConfirmed) return;
  await updateInspectionItem(services, item.id, { archived: true });
  showToast({ title: t('archive.archived'), message: item.label });
}

export async function restoreItem(services: AppServices, item: InspectionItem): Promise<void> {
  await updateInspectionItem(services, item.id, { archived: false });
  showToast({ title: t('archive.restored'), message: item.label });
}

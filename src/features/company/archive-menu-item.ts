import { requestConfirmation } from '@/components/overlay/confirmation';
import type { MenuItem } from '@/components/overlay/MenuSheet';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { i18n } from '@/i18n/i18n';

interface ArchiveOptions {
  name: string;
  isArchived: boolean;
  /** The message of the confirmation before archiving. */
  consequence: string;
  saveArchived: (archived: boolean) => Promise<unknown>;
}

/** Returns Restore for an archived vehicle or inspection item, and Archive for an active one. */
export function buildArchiveMenuItem({
  name,
  isArchived,
  consequence,
  saveArchived,
}: ArchiveOptions): MenuItem {
  const t = i18n.getFixedT(null, 'company', 'archive');

  async function archiveRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('question', { name }),
      message: consequence,
      confirmLabel: t('archive'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await saveArchived(true);
    showToast({ title: t('archived'), message: name });
  }

  async function restoreRecord(): Promise<void> {
    await saveArchived(false);
    showToast({ title: t('restored'), message: name });
  }

  if (isArchived) {
    return {
      label: t('restore'),
      icon: 'arrow-undo-outline',
      onPress: () => restoreRecord().catch(showErrorToast),
    };
  }
  return {
    label: t('archive'),
    icon: 'archive-outline',
    destructive: true,
    onPress: () => archiveRecord().catch(showErrorToast),
  };
}

import type { UserDatabase } from '@/database/local-store';
import type { LabelledPhoto } from '@/database/photos';
import type { QueueItem } from '@/database/queue';
import { type FailedGroup, getUnsentItems } from '@/database/unsent-items';

export type UnsentRow =
  | { type: 'item'; key: string; item: QueueItem }
  | { type: 'failure'; key: string; group: FailedGroup }
  | { type: 'photo'; key: string; photo: LabelledPhoto };

function buildItemRow(item: QueueItem): UnsentRow {
  return { type: 'item', key: item.clientId, item };
}

function buildPhotoRow(photo: LabelledPhoto): UnsentRow {
  return { type: 'photo', key: photo.fileName, photo };
}

/** Failures come first, because only they need the user. Each failed group starts with its cause. */
export function listUnsentRows(db: UserDatabase): UnsentRow[] {
  const { failedGroups, waiting, photos } = getUnsentItems(db);
  return [
    ...failedGroups.flatMap((group, groupIndex): UnsentRow[] => [
      { type: 'failure', key: `failure-${groupIndex}`, group },
      ...group.items.map(buildItemRow),
    ]),
    ...photos.filter((photo) => photo.errorCode !== null).map(buildPhotoRow),
    ...waiting.map(buildItemRow),
    ...photos.filter((photo) => photo.errorCode === null).map(buildPhotoRow),
  ];
}

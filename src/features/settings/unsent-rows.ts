import type { UserDatabase } from '@/database/local-store';
import type { LabelledPhoto } from '@/database/photos';
import type { QueueItem } from '@/database/queue';
import { type FailedGroup, getUnsentItems } from '@/database/unsent-items';

export interface ItemRow {
  type: 'item';
  key: string;
  item: QueueItem;
  /** For a route, the points in all of its batches. Otherwise 0. */
  pointCount: number;
}

export type UnsentRow =
  | ItemRow
  | { type: 'failure'; key: string; group: FailedGroup }
  | { type: 'photo'; key: string; photo: LabelledPhoto };

/** A shift queues a batch of points every minute, so its batches are merged into one row. */
function buildItemRows(items: QueueItem[]): ItemRow[] {
  const rowsByMergeKey = new Map<string, ItemRow>();
  for (const item of items) {
    const { operation, clientId } = item;
    const isRoute = operation.kind === 'trackPoints.append';
    const mergeKey = isRoute ? operation.payload.shiftId : clientId;
    const row = rowsByMergeKey.get(mergeKey) ?? { type: 'item', key: clientId, item, pointCount: 0 };
    if (isRoute) row.pointCount += operation.payload.points.length;
    rowsByMergeKey.set(mergeKey, row);
  }
  return [...rowsByMergeKey.values()];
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
      ...buildItemRows(group.items),
    ]),
    ...photos.filter((photo) => photo.errorCode !== null).map(buildPhotoRow),
    ...buildItemRows(waiting),
    ...photos.filter((photo) => photo.errorCode === null).map(buildPhotoRow),
  ];
}

import { and, eq, type SQL } from 'drizzle-orm';
import difference from 'lodash/difference';

import type { Timestamp } from '@/domain/time';
import type { PhotoStore } from '@/platform/photo-store';

import { listDraftPhotoFileNames } from './inspection-draft';
import type { UserDatabase } from './local-store';
import { inspectionsTable, photosTable } from './schema';

type Photo = typeof photosTable.$inferSelect;
type PhotoId = Pick<Photo, 'inspectionId' | 'itemId'>;

export interface LabelledPhoto extends Photo {
  /** The label of the inspection item. */
  label: string;
  at: Timestamp;
}

function matchPhoto({ inspectionId, itemId }: PhotoId): SQL | undefined {
  return and(eq(photosTable.inspectionId, inspectionId), eq(photosTable.itemId, itemId));
}

function listPhotos(db: UserDatabase, condition?: SQL): LabelledPhoto[] {
  return db.sqlite
    .select({ photo: photosTable, inspection: inspectionsTable.record })
    .from(photosTable)
    .innerJoin(inspectionsTable, eq(inspectionsTable.id, photosTable.inspectionId))
    .where(and(eq(inspectionsTable.userId, db.userId), condition))
    .all()
    .map(({ photo, inspection }) => ({
      ...photo,
      label: inspection.results.find(({ itemId }) => itemId === photo.itemId)?.label ?? '',
      at: inspection.at,
    }));
}

export function listUnsentPhotos(db: UserDatabase): LabelledPhoto[] {
  return listPhotos(db, eq(photosTable.isUploaded, false));
}

export function findPhotoFileName(db: UserDatabase, inspectionId: string, itemId: string): string | null {
  return listPhotos(db, matchPhoto({ inspectionId, itemId }))[0]?.fileName ?? null;
}

export function insertPhoto(db: UserDatabase, photo: PhotoId & Pick<Photo, 'fileName'>): void {
  db.sqlite.insert(photosTable).values(photo).run();
}

export function updatePhoto(db: UserDatabase, photoId: PhotoId, fields: Partial<Photo>): void {
  db.sqlite.update(photosTable).set(fields).where(matchPhoto(photoId)).run();
}

export function deletePhoto(db: UserDatabase, photoId: PhotoId): void {
  db.sqlite.delete(photosTable).where(matchPhoto(photoId)).run();
}

function listReferencedFileNames(db: UserDatabase): string[] {
  const photos = db.sqlite.select({ fileName: photosTable.fileName }).from(photosTable).all();
  return [...photos.map(({ fileName }) => fileName), ...listDraftPhotoFileNames(db)];
}

/** Commits `writeRows`, and then deletes each file to which it removed the last reference. */
export function writeAndDeleteUnusedPhotos(
  db: UserDatabase,
  photoStore: PhotoStore,
  writeRows: () => void,
): void {
  const previousFileNames = listReferencedFileNames(db);
  db.write(writeRows);
  const unusedFileNames = difference(previousFileNames, listReferencedFileNames(db));
  for (const fileName of unusedFileNames) photoStore.deletePhoto(fileName);
}

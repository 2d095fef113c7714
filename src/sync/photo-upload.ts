import type { ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { UploadPhotoResponse } from '@/api/generated';
import { getVerifiedBody } from '@/api/verified-body';
import { getInspection, upsertInspection } from '@/database/inspections';
import type { UserDatabase } from '@/database/local-store';
import { type LabelledPhoto, updatePhoto } from '@/database/photos';
import { enqueueOperation } from '@/database/queue';
import { MINUTE_MS } from '@/domain/time';
import type { PhotoStore } from '@/platform/photo-store';

const REJECTION_STATUSES = [413, 415, 422];
// On a weak signal, a photo would never finish within the timeout of an ordinary request.
const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;

// The generated operation would serialize React Native's file descriptor as JSON.
async function postPhoto(api: ApiClient, form: FormData): Promise<string> {
  const headers = { 'Content-Type': 'multipart/form-data' };
  const response = await api.instance.post<UploadPhotoResponse>('/media', form, {
    headers,
    timeout: PHOTO_TIMEOUT_MS,
  });
  return getVerifiedBody(response, 'photoKey').photoKey;
}

function attachPhoto(db: UserDatabase, { inspectionId, itemId }: LabelledPhoto, photoKey: string): void {
  const inspection = getInspection(db, inspectionId);
  const results = inspection.results.map((result) =>
    result.itemId === itemId ? { ...result, photoKey } : result,
  );
  upsertInspection(db, { ...inspection, results });
  updatePhoto(db, { inspectionId, itemId }, { isUploaded: true });
  enqueueOperation(db, inspectionId, {
    kind: 'inspection.attachPhoto',
    payload: { inspectionId, itemId, photoKey },
  });
}

/** Enqueues the photo's attachment, or marks the photo rejected. Throws when a retry can succeed. */
export async function uploadPhoto(
  api: ApiClient,
  photoStore: PhotoStore,
  db: UserDatabase,
  photo: LabelledPhoto,
): Promise<void> {
  if (!photoStore.hasPhoto(photo.fileName)) {
    db.write(() => updatePhoto(db, photo, { errorCode: 'photo_missing' }));
    return;
  }
  try {
    const photoKey = await postPhoto(api, await photoStore.buildUploadForm(photo.fileName, 'file'));
    db.write(() => attachPhoto(db, photo, photoKey));
  } catch (error) {
    if (!(error instanceof ApiError && error.hasStatus(REJECTION_STATUSES))) throw error;
    db.write(() => updatePhoto(db, photo, { errorCode: error.code }));
  }
}

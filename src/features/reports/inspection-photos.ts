import { fromByteArray } from 'base64-js';

import { ApiError } from '@/api/api-error';
import { getPhoto } from '@/api/generated';
import { findPhotoFileName } from '@/database/photos';
import { type Inspection, listNgResults } from '@/domain/inspection';
import type { InspectionPhotos } from '@/pdf/inspection-tables';
import { PHOTO_MIME_TYPE } from '@/platform/photo-store';
import type { AppServices } from '@/services/app-services';

export interface PhotoReference {
  inspectionId: string;
  itemId: string;
  /** `null` until the photo is uploaded, and when there is none. */
  photoKey: string | null;
}

/** Resolves to a data URI of the phone's copy or else the server's, and to `null` when there is no photo. */
export async function loadPhoto(
  { api, session, photoStore }: AppServices,
  { inspectionId, itemId, photoKey }: PhotoReference,
): Promise<string | null> {
  const fileName = findPhotoFileName(session.getUserDatabase(), inspectionId, itemId);
  if (fileName && photoStore.hasPhoto(fileName)) return photoStore.readDataUri(fileName);
  if (!photoKey) return null;

  const { data } = await getPhoto({
    client: api,
    path: { photo_key: photoKey },
    responseType: 'arraybuffer',
  });
  // The generated type is Blob whatever `responseType` is.
  const bytes = new Uint8Array(data as unknown as ArrayBuffer);
  return `data:${PHOTO_MIME_TYPE};base64,${fromByteArray(bytes)}`;
}

/** Omits a photo that cannot be downloaded, so that an export works offline. The document then says so. */
export async function loadInspectionPhotos(
  services: AppServices,
  inspection: Inspection,
): Promise<InspectionPhotos> {
  const photos: InspectionPhotos = {};
  await Promise.all(
    listNgResults(inspection).map(async ({ itemId, photoKey }) => {
      try {
        photos[itemId] =
          (await loadPhoto(services, { inspectionId: inspection.id, itemId, photoKey })) ?? undefined;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    }),
  );
  return photos;
}

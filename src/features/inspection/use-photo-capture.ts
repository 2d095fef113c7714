import { useEffect, useEffectEvent, useState } from 'react';

import { showErrorToast } from '@/components/overlay/toast';
import { useServices } from '@/services/ServicesProvider';

/** Resolves to a temporary URI, or to `null` when there is no photo. */
type PhotoSource = () => Promise<string | null>;

interface PhotoCapture {
  isCapturing: boolean;
  capturePhoto: (getSourceUri: PhotoSource) => Promise<void>;
}

/** Stores a photo from the camera or the library, and passes its file name to `onSaved`. */
export function usePhotoCapture(onSaved: (fileName: string) => void): PhotoCapture {
  const { photoLibrary, photoStore } = useServices();
  const [isCapturing, setIsCapturing] = useState(false);

  async function storePhoto(getSourceUri: PhotoSource): Promise<void> {
    try {
      const sourceUri = await getSourceUri();
      if (sourceUri !== null) onSaved(await photoStore.savePhoto(sourceUri));
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function capturePhoto(getSourceUri: PhotoSource): Promise<void> {
    setIsCapturing(true);
    await storePhoto(getSourceUri);
    setIsCapturing(false);
  }

  // Android can restart the app while the library is open. The draft then reopens the camera.
  const recoverPhoto = useEffectEvent(() => storePhoto(photoLibrary.recoverPickedPhoto));
  useEffect(() => void recoverPhoto(), []);

  return { isCapturing, capturePhoto };
}

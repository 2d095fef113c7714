import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoLibrary } from '../photo-library';

function findPhotoUri({ assets }: ImagePickerResult): string | null {
  return assets?.[0]?.uri ?? null;
}

export const photoLibrary: PhotoLibrary = {
  pickPhoto: async () => findPhotoUri(await launchImageLibraryAsync({ mediaTypes: 'images' })),

  async recoverPickedPhoto() {
    const result = await getPendingResultAsync();
    return result !== null && 'assets' in result ? findPhotoUri(result) : null;
  },
};

import type { PhotoLibrary } from '@/platform/photo-library';

import { encodePhoto } from './encode-photo';

function pickImageFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await pickImageFile();
    return file === null ? null : encodePhoto(URL.createObjectURL(file));
  },
  recoverPickedPhoto: async () => null,
};

import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PX, PHOTO_MIME_TYPE, PHOTO_QUALITY, type PhotoStore } from '../photo-store';

// The system can evict the cache directory, and an unsent photo has no other copy.
function getPhotoFile(fileName: string): File {
  return new File(Paths.document, 'photos', fileName);
}

async function encodePhoto(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  // Frees the native bitmaps without waiting for garbage collection.
  context.release();
  image.release();
  return new File(uri);
}

export const photoStore: PhotoStore = {
  async savePhoto(sourceUri) {
    const temporaryFile = await encodePhoto(sourceUri);
    const file = getPhotoFile(`${randomUUID()}.jpg`);
    file.parentDirectory.create({ idempotent: true });
    await temporaryFile.move(file);
    return file.name;
  },

  hasPhoto: (fileName) => getPhotoFile(fileName).exists,

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

  readDataUri: async (fileName) => `data:${PHOTO_MIME_TYPE};base64,${await getPhotoFile(fileName).base64()}`,

  async buildUploadForm(fileName, fieldName) {
    const form = new FormData();
    // React Native streams a part of this shape from disk, but the DOM's types allow only a Blob.
    const part = { uri: getPhotoFile(fileName).uri, name: fileName, type: PHOTO_MIME_TYPE };
    form.append(fieldName, part as unknown as Blob);
    return form;
  },

  deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};

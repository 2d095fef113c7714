import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { photoStore } from './photo-store';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/picked.heic';

async function savePhoto() {
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  await encodedFile.write('jpeg bytes');
  const image = { saveAsync: jest.fn(async () => ({ uri: encodedFile.uri })), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    renderAsync: async () => image,
    release: jest.fn(),
  });
  return { fileName: await photoStore.savePhoto(SOURCE_URI), image };
}

it('downscales a photo to 1600 px while decoding it', async () => {
  await savePhoto();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE_URI, { maxWidth: 1600, maxHeight: 1600 });
});

it('encodes a photo as JPEG', async () => {
  const { image } = await savePhoto();

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('stores a photo in the document directory under the returned name', async () => {
  const { fileName } = await savePhoto();

  expect(new File(Paths.document, 'photos', fileName).exists).toBe(true);
});

it('reads a photo as a base64 data URI', async () => {
  const { fileName } = await savePhoto();

  expect(await photoStore.readDataUri(fileName)).toBe(`data:image/jpeg;base64,${btoa('jpeg bytes')}`);
});

it('uploads a photo as a file part that React Native streams', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await photoStore.buildUploadForm('a.jpg', 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: photoStore.getPhotoUri('a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('deletes a photo idempotently', async () => {
  const { fileName } = await savePhoto();

  photoStore.deletePhoto(fileName);
  photoStore.deletePhoto(fileName);

  expect(photoStore.hasPhoto(fileName)).toBe(false);
});

import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from './photo-library';

jest.mock('expo-image-picker');

const PHOTO_URI = 'file:///cache/picked.heic';
const SELECTION = { canceled: false as const, assets: [{ uri: PHOTO_URI, width: 4032, height: 3024 }] };

it('returns the picked URI', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(SELECTION);

  expect(await photoLibrary.pickPhoto()).toBe(PHOTO_URI);
});

it('offers only images', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(SELECTION);

  await photoLibrary.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
});

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoLibrary.pickPhoto()).toBeNull();
});

it('recovers the selection after Android restarted the app', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(SELECTION);

  expect(await photoLibrary.recoverPickedPhoto()).toBe(PHOTO_URI);
});

it.each([null, { code: 'ERR_FAILED_TO_READ_FILE', message: 'failed' }])(
  'recovers nothing from the pending result %j',
  async (pendingResult) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(pendingResult);

    expect(await photoLibrary.recoverPickedPhoto()).toBeNull();
  },
);

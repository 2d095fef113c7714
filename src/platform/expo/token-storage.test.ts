import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './token-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('writes the token so that it is readable while the phone is locked', async () => {
  await tokenStorage.writeToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects instead of reporting no token when the keychain is unreadable', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStorage.readToken()).rejects.toThrow('User interaction is not allowed');
});

it('deletes the token under the key that it was written with', async () => {
  await tokenStorage.deleteToken();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken', expect.anything());
});

import { Linking } from 'react-native';

import { device } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: null }, { languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Asia/Tokyo' }],
}));

it('lists the known language codes in order of preference', () => {
  expect(device.getLanguageCodes()).toEqual(['ja', 'en']);
});

it("reads the time zone of the phone's calendar", () => {
  expect(device.getTimeZone()).toBe('Asia/Tokyo');
});

it('reads the version from the app config', () => {
  expect(device.appVersion).toBe('2.3.4');
});

it("opens the app's page in the system settings", async () => {
  await device.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Device } from '../device';

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  openAppSettings: () => Linking.openSettings(),
};

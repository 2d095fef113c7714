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

/**
 * Hermes on iOS rejects a zone that Foundation does not list, until it has resolved that zone as the default.
 * luxon caches a rejection, so call this before the first date is parsed.
 */
export function registerDefaultTimeZone(): void {
  new Intl.DateTimeFormat().resolvedOptions();
}

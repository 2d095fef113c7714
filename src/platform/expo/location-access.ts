import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationAccess } from '../location';

export async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

  const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!granted) return 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';

  return (await hasBackgroundAccess()) ? 'granted' : 'foregroundOnly';
}

export async function hasBackgroundAccess(): Promise<boolean> {
  return (await Location.getBackgroundPermissionsAsync()).granted;
}

export async function requestForegroundAccess(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  return getAccess();
}

export async function requestBackgroundAccess(): Promise<LocationAccess> {
  await Location.requestBackgroundPermissionsAsync();
  return getAccess();
}

// iOS has no public link to its Location Services switch.
export async function openSettings(): Promise<void> {
  if (Platform.OS === 'android' && (await getAccess()) === 'servicesOff') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}

import Constants from 'expo-constants';

import { readBuildSettings } from './build-settings';

jest.mock('expo-constants', () => ({}));

it('removes a trailing slash from apiUrl', () => {
  Object.assign(Constants, { expoConfig: { extra: { apiUrl: 'https://api.example.com/' } } });

  expect(readBuildSettings().apiUrl).toBe('https://api.example.com');
});

it('names API_URL when the build has none', () => {
  Object.assign(Constants, { expoConfig: { extra: {} } });

  expect(readBuildSettings).toThrow('API_URL was not set');
});

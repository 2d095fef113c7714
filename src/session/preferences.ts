import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDeviceState, type Preferences, updateDeviceState } from '@/database/device-state';
import type { LocalStore } from '@/database/local-store';

/** Settings of the phone, which apply to every user and to the sign-in screen. */
export interface PreferencesService {
  state: StoreApi<Preferences>;
  update: (fields: Partial<Preferences>) => void;
}

export function createPreferencesService(store: LocalStore): PreferencesService {
  const state = createStore(() => getDeviceState(store).preferences);

  function update(fields: Partial<Preferences>): void {
    const preferences = { ...state.getState(), ...fields };
    store.write(() => updateDeviceState(store, { preferences }));
    state.setState(preferences);
  }

  return { state, update };
}

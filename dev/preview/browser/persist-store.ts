import { get, set } from 'idb-keyval';
import type { StoreApi } from 'zustand/vanilla';

/** Restores `store` from IndexedDB and saves each change, so that a reload acts as a restart of the app. */
export async function persistStore<State>(key: string, store: StoreApi<State>): Promise<void> {
  const savedState = await get<State>(key);
  if (savedState !== undefined) store.setState(savedState);
  store.subscribe((state) => void set(key, state));
}

import type { Unsubscribe } from './subscription';

/** A hint for banners and retries. It can be wrong, so no request may depend on it. */
export interface Connectivity {
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

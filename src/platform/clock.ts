import type { Timestamp } from '@/domain/time';

import type { Unsubscribe } from './subscription';

export interface Clock {
  now: () => Timestamp;
  /** Calls `listener` when the time has jumped, such as after the app was suspended. It does not tick. */
  subscribe: (listener: () => void) => Unsubscribe;
}

import { toTimestamp } from '@/domain/time';

import type { Clock } from '../clock';
import { appLifecycle } from './app-lifecycle';

export const clock: Clock = {
  now: () => toTimestamp(Date.now()),

  subscribe: (listener) =>
    appLifecycle.subscribe((isForeground) => {
      if (isForeground) listener();
    }),
};

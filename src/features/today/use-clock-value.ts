import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS, type Timestamp } from '@/domain/time';
import { useServices } from '@/services/ServicesProvider';

/** Evaluates `computeValue` every second, and re-renders only when its result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  computeValue: (now: Timestamp) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const intervalId = setInterval(onTick, SECOND_MS);
      const unsubscribe = clock.subscribe(onTick);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => computeValue(clock.now()));
}

import { useEffect, useState } from 'react';

import type { Timestamp } from '@/domain/time';

import { usePlatform } from './PlatformProvider';

/** Re-renders its component every `intervalMs`, so call it in the smallest component that shows the time. */
export function useNow(intervalMs: number): Timestamp {
  const { clock } = usePlatform();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return now;
}

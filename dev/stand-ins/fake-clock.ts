import { createStore } from 'zustand/vanilla';

import { getElapsedMs, type Timestamp, toTimestamp } from '@/domain/time';
import type { Clock } from '@/platform/clock';
import type { Unsubscribe } from '@/platform/subscription';

/** Runs at an adjustable offset from `getBaseTimeMs`, which is `Date.now` or a constant. */
export class FakeClock implements Clock {
  readonly store = createStore(() => ({ offsetMs: 0 }));

  constructor(private readonly getBaseTimeMs: () => number) {}

  now = (): Timestamp => toTimestamp(this.getBaseTimeMs() + this.store.getState().offsetMs);

  subscribe = (listener: () => void): Unsubscribe => this.store.subscribe(() => listener());

  advanceTime = (durationMs: number): void => {
    this.store.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs }));
  };

  setTime = (at: Timestamp): void => this.advanceTime(getElapsedMs(this.now(), at));
}

import { focusManager, onlineManager } from '@tanstack/react-query';

import { listRecentRollCalls } from '@/database/roll-calls';
import { findAlcoholBlock } from '@/domain/start-checks';
import { SECOND_MS } from '@/domain/time';
import type { Unsubscribe } from '@/platform/subscription';

import type { AppServices } from './app-services';

const TRACKING_TICK_INTERVAL_MS = 10 * SECOND_MS;
const ALCOHOL_REVIEW_POLL_INTERVAL_MS = 30 * SECOND_MS;

function resumeServices({ sync, tracking }: AppServices): void {
  void tracking.reconcile();
  void tracking.locateEvents();
  void sync.synchronize();
}

function pollAlcoholReview({ session, sync, clock }: AppServices): void {
  const state = session.state.getState();
  if (state.status !== 'member') return;
  const rollCalls = listRecentRollCalls(session.getUserDatabase());
  if (findAlcoholBlock(rollCalls, clock.now(), state.company.timeZone)) void sync.synchronize();
}

/** Also calls `callback` when the clock jumps, because timers do not count the time of a suspension. */
function startForegroundInterval(
  { clock, lifecycle }: AppServices,
  intervalMs: number,
  callback: () => void,
): Unsubscribe {
  const callInForeground = (): void => {
    if (lifecycle.isForeground()) callback();
  };
  const intervalId = setInterval(callInForeground, intervalMs);
  const unsubscribe = clock.subscribe(callInForeground);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

/** Starts the timers and listeners that run while the app's UI is mounted. */
export function startBackgroundWork(services: AppServices): Unsubscribe {
  const { connectivity, lifecycle, session, sync, tracking } = services;
  const subscriptions = [
    lifecycle.subscribe((isForeground) => {
      focusManager.setFocused(isForeground);
      if (isForeground) resumeServices(services);
    }),
    connectivity.subscribe((isOnline) => {
      onlineManager.setOnline(isOnline);
      if (isOnline) void sync.flush();
    }),
    session.state.subscribe((state, previousState) => {
      if (state.status !== previousState.status) resumeServices(services);
    }),
    startForegroundInterval(services, TRACKING_TICK_INTERVAL_MS, tracking.handleTick),
    startForegroundInterval(services, ALCOHOL_REVIEW_POLL_INTERVAL_MS, () => pollAlcoholReview(services)),
  ];
  // Android can remount the UI in a running process, after the lifecycle event of that launch.
  focusManager.setFocused(lifecycle.isForeground());
  sync.setRetryEnabled(true);
  resumeServices(services);

  return () => {
    sync.setRetryEnabled(false);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

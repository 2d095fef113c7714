import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/platform/app-lifecycle';
import type { Unsubscribe } from '@/platform/subscription';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly store = createStore(() => ({ isForeground: true }));

  isForeground = (): boolean => this.store.getState().isForeground;

  subscribe = (listener: (isForeground: boolean) => void): Unsubscribe =>
    this.store.subscribe(({ isForeground }) => listener(isForeground));

  setForeground = (isForeground: boolean): void => this.store.setState({ isForeground });

  /** Simulates a switch to another app and back. */
  reopenApp = (): void => {
    this.setForeground(false);
    this.setForeground(true);
  };
}

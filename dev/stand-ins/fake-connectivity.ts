import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/platform/connectivity';
import type { Unsubscribe } from '@/platform/subscription';

export class FakeConnectivity implements Connectivity {
  readonly store = createStore(() => ({ isOnline: true }));

  isOnline = (): boolean => this.store.getState().isOnline;

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe =>
    this.store.subscribe(({ isOnline }) => listener(isOnline));

  setOnline = (isOnline: boolean): void => this.store.setState({ isOnline });
}

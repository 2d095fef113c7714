import { createStore } from 'zustand/vanilla';

import type { TokenStorage } from '@/platform/token-storage';

export class InMemoryTokenStorage implements TokenStorage {
  readonly store = createStore<{ token: string | null }>(() => ({ token: null }));
  /** `false` simulates a keychain that is still locked after a reboot. */
  isReadable = true;

  readToken = async (): Promise<string | null> => {
    if (!this.isReadable) throw new Error('The keychain is unreadable');
    return this.store.getState().token;
  };

  writeToken = async (token: string): Promise<void> => this.store.setState({ token });

  deleteToken = async (): Promise<void> => this.store.setState({ token: null });
}

import { AppState } from 'react-native';

import type { AppLifecycle } from '../app-lifecycle';

// iOS reports `inactive` while a system prompt covers the app, which still counts as foreground.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

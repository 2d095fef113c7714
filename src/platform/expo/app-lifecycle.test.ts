import { AppState, type AppStateStatus } from 'react-native';

import { appLifecycle } from './app-lifecycle';
import { clock } from './clock';

function emitAppStates(...states: AppStateStatus[]) {
  for (const state of states) jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

it('reports leaving the app and returning to it', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  emitAppStates('inactive', 'background', 'active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the state %s to isForeground=%s', (currentState, expectedIsForeground) => {
  Object.assign(AppState, { currentState });

  expect(appLifecycle.isForeground()).toBe(expectedIsForeground);
});

it('reports a jump of the clock on return to the app', () => {
  const listener = jest.fn();
  clock.subscribe(listener);

  emitAppStates('background', 'active');

  expect(listener).toHaveBeenCalledTimes(1);
});

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createConnectivity } from './connectivity';

jest.mock('expo-network');

async function setUpConnectivity(initialState: NetworkState) {
  const statePromise = Promise.resolve(initialState);
  jest.mocked(getNetworkStateAsync).mockReturnValue(statePromise);
  const connectivity = createConnectivity();
  await statePromise;
  return connectivity;
}

function emitNetworkState(state: NetworkState) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

it('is offline when the app is launched without a connection', async () => {
  const connectivity = await setUpConnectivity({ isConnected: false });

  expect(connectivity.isOnline()).toBe(false);
});

it('is online on a network whose internet check fails', async () => {
  const connectivity = await setUpConnectivity({ isConnected: true, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(true);
});

it('notifies a listener once for each change', async () => {
  const listener = jest.fn();
  (await setUpConnectivity({ isConnected: false })).subscribe(listener);

  emitNetworkState({ isConnected: true });
  emitNetworkState({ isConnected: true });

  expect(listener.mock.calls).toEqual([[true]]);
});

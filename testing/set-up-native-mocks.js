/* global jest */
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated's resolver selects the web build of worklets, whose `getUIRuntimeHolder` throws.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// Animations finish at once. An overlay would otherwise unmount from a timer, outside the test's `act`.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  withDelay: (_delayMs, toValue) => toValue,
  withRepeat: (toValue) => toValue,
  withTiming(toValue, _config, onFinish) {
    onFinish?.(true);
    return toValue;
  },
}));

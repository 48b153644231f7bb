import { format } from 'node:util';
import { closeApp } from './app';
import { resetRuntime } from './nativeModules';
import { trackTimers } from './timers';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no layout, and FlashList renders no row until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

let consoleMessages = [];
for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
}

const clearTimers = trackTimers();

beforeEach(resetRuntime);

afterEach(async () => {
  await closeApp();
  clearTimers();
  const loggedMessages = consoleMessages;
  consoleMessages = [];
  expect(loggedMessages).toEqual([]);
});

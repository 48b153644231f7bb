import { randomUUID } from 'node:crypto';

export const PHONE_MODEL = 'Test Phone 9';

/** Stand-ins for the native half of each library. The JavaScript half is the real one. */
export const nativeModules = {};

/** Loads a module from the current registry, which is reset before each test. */
export function loadModule(name) {
  return jest.requireActual(name);
}

export function loadPlatformModule(name) {
  return loadModule(`../../../src/platform/${name}`);
}

export function emitNativeEvent(eventName, payload) {
  loadModule('react-native').DeviceEventEmitter.emit(eventName, payload);
}

function createMethods(...methodNames) {
  return Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()]));
}

function createReactNativeModules() {
  return {
    TcpSockets: createMethods(
      'addListener',
      'removeListeners',
      'connect',
      'write',
      'setNoDelay',
      'end',
      'destroy',
    ),
    RNZeroconf: {
      ...createMethods('scan', 'stop'),
      checkLocalNetworkAccess: jest.fn(async () => 'granted'),
    },
    RNSentry: {
      ...createMethods(
        'addListener',
        'removeListeners',
        'addBreadcrumb',
        'disableNativeFramesTracking',
        'setContext',
        'setTag',
      ),
      initNativeSdk: jest.fn(async () => true),
      captureEnvelope: jest.fn(async () => true),
      fetchNativeRelease: async () => ({ id: 'app.sconce', version: '1.0.0', build: '1' }),
      fetchNativeDeviceContexts: jest.fn(async () => null),
      fetchNativeSdkInfo: async () => null,
      fetchModules: async () => null,
    },
  };
}

function createExpoModules() {
  return {
    ExpoDevice: { manufacturer: 'Test', modelName: PHONE_MODEL, osVersion: '16' },
    ExpoIntentLauncher: createMethods('startActivity'),
    ExpoMaterial3Theme: createMethods('getSystemTheme'),
    ExpoSharing: createMethods('shareAsync'),
    ExpoSecureStore: {
      ...createMethods('getValueWithKeyAsync', 'setValueWithKeyAsync', 'deleteValueWithKeyAsync'),
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    },
    ExpoVideo: {
      VideoThumbnail: class {},
      VideoPlayer: class extends globalThis.expo.SharedObject {
        status = 'loading';
        replace() {}
        release() {}
      },
    },
  };
}

/** Starts a new JavaScript context: an empty module registry and new native modules. */
export function resetRuntime() {
  jest.resetModules();
  const reactNativeModules = createReactNativeModules();
  const expoModules = createExpoModules();
  Object.assign(loadModule('react-native').NativeModules, reactNativeModules);
  Object.assign(globalThis.expo.modules, expoModules);
  Object.assign(nativeModules, reactNativeModules, expoModules);
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  // React Native's own class, whose native module is a mock, so no test can open a WebSocket.
  globalThis.WebSocket = loadModule('react-native/Libraries/WebSocket/WebSocket').default;
}

import { loadModule } from './nativeModules';

// React Native loads components lazily, so with a cold cache a render includes Babel's time.
const QUERY_TIMEOUT_MS = 60_000;

let unmountApp;

/** Runs the root index.ts and renders the component that it registers. */
export async function launchApp({ serverUrl = '' } = {}) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';
  const { AppRegistry, ScrollView } = loadModule('react-native');
  // Reanimated observes a scroll view by its native tag, and the preset's mock has none.
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  loadModule('../../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;

  const { configure, fireEventAsync, renderAsync, waitFor } = loadModule(
    '@testing-library/react-native/pure',
  );
  configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });
  // Sockets and timers update the app outside act(), as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const screen = await renderAsync(loadModule('react').createElement(getRootComponent()));
  unmountApp = screen.unmountAsync;

  const pressElement = async (role, name) =>
    fireEventAsync.press(await screen.findByRole(role, { name }));
  return {
    screen,
    pressElement,
    pressButton: (name) => pressElement('button', name),
    openTab: async (name) => fireEventAsync.press(await screen.findByLabelText(name)),
    fillField: async (label, text) =>
      fireEventAsync.changeText(await screen.findByLabelText(label), text),
    fireEvent: fireEventAsync,
    waitFor,
  };
}

export async function closeApp() {
  await unmountApp?.();
  unmountApp = undefined;
}

export async function createHome(app) {
  await app.pressButton('Add a device');
  await app.fillField('Home name', 'Flat');
  await app.fillField('First room (optional)', 'Bedroom');
  await app.pressButton('Create home');
}

export async function addOutlet(app, { model, serial, name }) {
  await app.pressButton('Add device');
  await app.pressButton(new RegExp(`Model ${model}`));
  await app.pressButton('Already installed');
  await app.pressButton('Find my outlet');
  await app.pressButton(serial);
  await app.fillField('Device name', name);
  await app.pressButton('Add outlet');
  await app.pressButton('Done');
}

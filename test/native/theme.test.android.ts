import { createHome, launchApp } from './support/app';
import { loadModule, nativeModules } from './support/nativeModules';

const ANDROID_11_API_LEVEL = 30;
const ANDROID_12_API_LEVEL = 31;
const SYSTEM_ACCENTS = { light: '#6b4f00', dark: '#f0c048' };

function createScheme(primary) {
  return { primary, onPrimary: '#ffffff', primaryContainer: '#ffdf94', surface: '#808080' };
}

async function openSettings(apiLevel) {
  jest.spyOn(loadModule('react-native').Platform, 'Version', 'get').mockReturnValue(apiLevel);
  nativeModules.ExpoMaterial3Theme.getSystemTheme.mockReturnValue({
    light: createScheme(SYSTEM_ACCENTS.light),
    dark: createScheme(SYSTEM_ACCENTS.dark),
  });
  const app = await launchApp();
  await createHome(app);
  await app.openTab('Settings');
  return app;
}

function getFillColor({ screen }, optionName) {
  const { style } = screen.getByRole('radio', { name: optionName }).props;
  return loadModule('react-native').StyleSheet.flatten(style).backgroundColor;
}

test('hides the Theme choice before Android 12', async () => {
  const { screen } = await openSettings(ANDROID_11_API_LEVEL);
  await screen.findByLabelText('Appearance');
  expect(screen.queryByLabelText('Theme')).toBeNull();
});

test.each([
  ['Light', SYSTEM_ACCENTS.light],
  ['Dark', SYSTEM_ACCENTS.dark],
])('the System theme uses the system accent in %s', async (appearance, expectedColor) => {
  const app = await openSettings(ANDROID_12_API_LEVEL);
  await app.pressElement('radio', appearance);
  await app.pressElement('radio', 'System');
  expect(getFillColor(app, 'System')).toBe(expectedColor);
});

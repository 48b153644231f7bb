import { loadModule, loadPlatformModule, nativeModules } from './support/nativeModules';

const SESSION = { token: 'secret-token', userId: '3f0c1c1e-6a43-4c58-9d0b-0d6b1f6f2a11' };

function saveSession(session) {
  const { SessionStorage } = jest.requireActual('../../src/services/account/sessionStorage');
  const { secureStorage } = loadPlatformModule('secureStorage');
  const sessionStorage = new SessionStorage(secureStorage, { save: jest.fn() });
  return sessionStorage.saveAccount({ session, email: null, isSessionRevoked: false });
}

test('stores the session under a key that the secure store accepts', async () => {
  await saveSession(SESSION);
  const [value] = nativeModules.ExpoSecureStore.setValueWithKeyAsync.mock.lastCall;
  expect(JSON.parse(value)).toEqual(SESSION);
});

test('deletes the same key on sign-out', async () => {
  const { setValueWithKeyAsync, deleteValueWithKeyAsync } = nativeModules.ExpoSecureStore;
  await saveSession(SESSION);
  await saveSession(null);
  const [, key, options] = setValueWithKeyAsync.mock.lastCall;
  expect(deleteValueWithKeyAsync).toHaveBeenCalledWith(key, options);
});

test('keeps secrets out of backups to another phone', async () => {
  await saveSession(SESSION);
  const [, , options] = nativeModules.ExpoSecureStore.setValueWithKeyAsync.mock.lastCall;
  expect(options.keychainAccessible).toBe(
    loadModule('expo-secure-store').AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
});

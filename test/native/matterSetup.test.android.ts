import { loadPlatformModule, nativeModules } from './support/nativeModules';

const SETUP_CODE = '34970112332';

test('passes the code to the commissioning intent', async () => {
  await loadPlatformModule('matterSetup').startMatterSetup(SETUP_CODE);
  expect(nativeModules.ExpoIntentLauncher.startActivity).toHaveBeenCalledWith(
    'com.google.android.gms.home.matter.ACTION_START_COMMISSIONING',
    { extra: { 'com.google.android.gms.home.matter.EXTRA_ONBOARDING_PAYLOAD': SETUP_CODE } },
  );
});

test('rejects when no activity handles the intent', async () => {
  nativeModules.ExpoIntentLauncher.startActivity.mockRejectedValue(new Error('No Activity found'));
  await expect(loadPlatformModule('matterSetup').startMatterSetup(SETUP_CODE)).rejects.toThrow(
    'No Activity found',
  );
});

import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const COMMISSIONING_ACTION = 'com.google.android.gms.home.matter.ACTION_START_COMMISSIONING';
const PAYLOAD_EXTRA = 'com.google.android.gms.home.matter.EXTRA_ONBOARDING_PAYLOAD';

async function startCommissioningActivity(code: string): Promise<void> {
  await startActivityAsync(COMMISSIONING_ACTION, { extra: { [PAYLOAD_EXTRA]: code } });
}

/** On iOS, the app shows the steps for the Home app instead. */
export const startMatterSetup = Platform.OS === 'android' ? startCommissioningActivity : null;

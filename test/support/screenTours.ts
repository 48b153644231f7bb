import { listDefaultOutlets } from '../../dev/outlets/defaultFleet';
import { SAMPLE_HOME, SAMPLE_OFFLINE_SERIAL } from '../../dev/panel/sampleHome';
import { createAccount, expect } from './journey';

async function startDefaultFleet(fleet) {
  await fleet.addOutlets(listDefaultOutlets().map((spec) => ({ ...spec, updateStepMs: 60 })));
}

async function openSampleHome({ fleet, openPhone }) {
  await startDefaultFleet(fleet);
  const phone = await openPhone({ layout: SAMPLE_HOME });
  await expect(phone.getByText('6 devices · 6 online')).toBeVisible();
  await fleet.getOutlet(SAMPLE_OFFLINE_SERIAL).setConditions({ power: 'unplugged' });
  return phone;
}

/** Together these visit every screen. Each calls `inspect(phone, screenName)` at every stop. */
export const SCREEN_TOURS = {
  async 'first run and setup'({ fleet, openPhone }, inspect) {
    await startDefaultFleet(fleet);
    const phone = await openPhone();
    await inspect(phone, 'welcome');
    await phone.tapButton('Add a device');
    await phone.tapButton('Create home');
    await inspect(phone, 'create home');
    await phone.fillField('Home name', 'Flat');
    await phone.tapButton('Create home');
    await inspect(phone, 'empty home');
    await phone.openTab('Groups');
    await inspect(phone, 'no groups');
    await phone.openTab('Home');
    await phone.tapButton('Add device');
    await inspect(phone, 'model');
    await phone.tapButton(/^Model P/);
    await inspect(phone, 'install');
    await phone.tapButton('Already installed');
    await inspect(phone, 'pairing');
    await phone.tapButton('Find my outlet');
    await inspect(phone, 'find');
    await phone.tapButton('Matter code');
    await inspect(phone, 'matter code');
    await phone.fillField('Matter code', '0000-010-0007');
    await phone.tapButton('Use this code');
    await expect(phone.getByText('Put the outlet on your Wi-Fi')).toBeVisible();
    await inspect(phone, 'matter handover');
    await phone.goBack(2);
    await phone.tapButton(/^Model A SIM-A1/);
    await inspect(phone, 'name');
    await phone.fillField('Device name', 'Shelf');
    await phone.fillField('New room name', 'Bedroom');
    await phone.tapButton('Add outlet');
    await inspect(phone, 'done');
  },

  async 'home and devices'(fixtures, inspect) {
    const phone = await openSampleHome(fixtures);
    await phone.tapButton('Returning');
    await expect(phone.getByTestId('run-state')).toHaveText('Done');
    await phone.tapButton('Close');
    await expect(phone.page.getByRole('dialog')).toBeHidden();
    await inspect(phone, 'home');
    await phone.tapButton(/switch home/);
    await expect(phone.getByRole('dialog', 'Your homes')).toBeVisible();
    await inspect(phone, 'home switcher');
    await phone.tapButton('Close');
    await phone.openDevice('SIM-P1');
    await inspect(phone, 'model p');
    await phone.goBack();
    await phone.openDevice('SIM-A1');
    await inspect(phone, 'model a');
    await phone.getByRole('radio', 'Light 3').click();
    await phone.getByRole('slider', 'Saturation').scrollIntoViewIfNeeded();
    await inspect(phone, 'single light');
    for (const tab of ['White', 'Effects']) {
      await phone.openTab(tab);
      await inspect(phone, tab);
    }
    await phone.goBack();
    await phone.tapButton('Browse rooms');
    await inspect(phone, 'room');
    for (const kind of [/^Temperature/, /^Presence/]) {
      await phone.tapButton(kind);
      await expect(phone.getByTestId('chart-readout')).toBeVisible();
      await inspect(phone, 'reading');
      await phone.goBack();
    }
    await phone.relaunchAwayFromHome();
    await expect(phone.getByText('Can’t reach your outlets')).toBeVisible();
    await inspect(phone, 'home offline');
    await phone.openDevice('SIM-P1');
    await inspect(phone, 'device offline');
  },

  async 'groups and routines'(fixtures, inspect) {
    const phone = await openSampleHome(fixtures);
    await phone.tapButton('Leaving');
    await expect(phone.getByTestId('run-state')).toHaveText('Partial');
    await phone.tapButton(/^2\./);
    await inspect(phone, 'run sheet');
    await phone.tapButton('Close');
    await phone.tapButton('Edit routines');
    await inspect(phone, 'routine');
    await phone.tapButton('Add step');
    await inspect(phone, 'step target');
    await phone.tapButton(/^Reading corner/);
    await phone.getByRole('radio', 'Palette').click();
    await inspect(phone, 'step');
    await phone.tapButton('Save step');
    await expect(phone.getByRole('button', 'Add step')).toBeVisible();
    await phone.goBack();
    await phone.openTab('Groups');
    await inspect(phone, 'groups');
    await phone.tapButton(/^All lights/);
    await inspect(phone, 'light group');
    await phone.goBack();
    await phone.tapButton(/^Appliances/);
    await phone.getByRole('radio', 'All on').click();
    await expect(phone.getByTestId('result-summary')).toHaveText('2 ok, 1 offline');
    await inspect(phone, 'group results');
    await phone.tapButton('Edit group');
    await inspect(phone, 'group editor');
  },

  async 'settings, updates and the Guide'(fixtures, inspect) {
    const phone = await openSampleHome(fixtures);
    await phone.openDeviceSettings('SIM-P1');
    await inspect(phone, 'device settings');
    await phone.tapButton('Check updates');
    await inspect(phone, 'device firmware');
    await phone.tapButton(/^Matter/);
    await inspect(phone, 'device matter');
    await phone.goBack();
    await phone.tapButton('Remove device');
    await expect(phone.getByRole('dialog', /^Remove/)).toBeVisible();
    await inspect(phone, 'remove device');
    await phone.tapButton('Cancel');
    await phone.goBack(2);
    await phone.openTab('Guide');
    await inspect(phone, 'guide');
    await phone.tapButton(/^Colors, white/);
    await inspect(phone, 'article');
    await phone.goBack();
    await phone.openTab('Settings');
    await inspect(phone, 'settings');
    await phone.tapButton('Name and rooms');
    await inspect(phone, 'rooms');
    await phone.tapButton('Delete home');
    await expect(phone.getByRole('dialog', /^Delete/)).toBeVisible();
    await inspect(phone, 'delete home');
    await phone.tapButton('Cancel');
    await phone.goBack();
    await phone.tapButton(/^Counter/);
    await inspect(phone, 'update');
    const outlet = fixtures.fleet.getOutlet('SIM-P2');
    await outlet.setConditions({ updateOutcome: 'stall' });
    await phone.tapButton('Update');
    await phone.tapButton('Start update');
    await expect(phone.getByText('52%')).toBeVisible();
    await inspect(phone, 'updating');
    outlet.pushFrame(23, [1, 0]);
    await expect(phone.getByRole('button', 'Retry')).toBeVisible();
    await inspect(phone, 'update failed');
  },

  async 'account, sharing and the bridge'(fixtures, inspect) {
    const credentials = await createAccount(fixtures.stack, 'owner@example.com');
    const phone = await openSampleHome(fixtures);
    await phone.openSettingsRow('Sharing');
    await inspect(phone, 'account needed');
    await phone.tapButton('Sign in');
    await phone.submitCredentials({ ...credentials, password: 'wrong password' });
    await expect(phone.getByText(/don’t match/)).toBeVisible();
    await inspect(phone, 'sign in');
    await phone.tapButton('Forgot password?');
    await phone.tapButton('Send code');
    await expect(phone.getByRole('textbox', 'New password')).toBeVisible();
    await inspect(phone, 'reset password');
    await phone.goBack();
    await phone.submitCredentials(credentials);
    await phone.tapButton('Invite someone');
    await expect(phone.getByTestId('code')).toBeVisible();
    await inspect(phone, 'sharing');
    await phone.goBack();
    await phone.tapButton('Remote control');
    await phone.tapButton('Link a computer');
    await expect(phone.getByTestId('command')).toBeVisible();
    await inspect(phone, 'remote control');
    await phone.goBack();
    await phone.tapButton(/^Account/);
    await inspect(phone, 'account');
    await phone.tapButton('Change password');
    await inspect(phone, 'change password');
    await phone.goBack(2);
    await phone.openTab('Home');
    await inspect(phone, 'home without a bridge');
    await phone.tapButton(/switch home/);
    await phone.tapButton('Join a home');
    await inspect(phone, 'join');
  },
};

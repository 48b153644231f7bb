import { readFile } from 'node:fs/promises';
import { BUCKETS_PER_DAY, getRecentRange } from '@sconce/core/readings';
import { startFleetBridge } from '../../dev/stack/fleetBridge';
import { storeHistories } from '../../server/history/historyQueries';
import { BEDSIDE, createAccount, DESK_LAMP, expect, SHELF, test } from '../support/journey';

/** Signs in as the test user, whose homes get a bridge, and restarts away from home. */
async function openAwayFromHome(openHome, outlets = [BEDSIDE], options) {
  const phone = await openHome(outlets, options);
  await phone.signInFromSettings();
  await phone.relaunchAwayFromHome();
  for (const { serial } of outlets) await phone.expectStatus(serial, 'Remote');
  return phone;
}

async function openWithoutBridge({ openHome, stack }) {
  const credentials = await createAccount(stack, 'owner@example.com');
  const phone = await openHome([BEDSIDE]);
  await phone.signInFromSettings(credentials);
  await expect(phone.getByText('Remote control isn’t set up')).toBeVisible();
  return { phone, credentials };
}

test('check 8: away from home and signed in, the toggle works and the chip says Remote', async ({
  openHome,
  fleet,
}) => {
  const phone = await openAwayFromHome(openHome);
  await phone.getByRole('switch', 'Bedside power').click();
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([true, true]);
  await expect(phone.getByRole('switch', 'Bedside power')).toBeChecked();
  await phone.expectStatus('P1', 'Remote');
});

test('check 9: away from home and signed out, the device is Offline with a sign-in hint', async ({
  openHome,
}) => {
  const phone = await openHome([BEDSIDE]);
  await phone.relaunchAwayFromHome();
  await phone.expectStatus('P1', 'Offline');
  await phone.openDevice('P1');
  await expect(phone.getByText("Can't reach device")).toBeVisible();
  await expect(phone.getByText(/Sign in to control it from anywhere/)).toBeVisible();
  await expect(phone.getByRole('button', 'Sign in')).toBeVisible();
});

test('when LAN packets start to vanish, a tap goes through the relay and Local returns by itself', async ({
  openHome,
  fleet,
}) => {
  const phone = await openAwayFromHome(openHome);
  phone.changeSettings({ isAway: false });
  await phone.expectStatus('P1', 'Local');
  phone.changeSettings({ isAway: true });
  await phone.getByRole('switch', 'Bedside power').click({ delay: 100 });
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([true, true]);
  await phone.expectStatus('P1', 'Remote');
  await expect(phone.getByTestId('toast')).toHaveCount(0);
  phone.changeSettings({ isAway: false });
  await phone.expectStatus('P1', 'Local');
});

test('state and readings arrive remotely', async ({ openHome, fleet }) => {
  const phone = await openAwayFromHome(openHome);
  fleet.getOutlet('P1').pressButton();
  fleet.getOutlet('P1').setSensors({ temp: 4.5 });
  await expect(phone.getByRole('switch', 'Bedside power')).toBeChecked();
  await expect(phone.getRoomCard('Bedroom')).toContainText('4.5 °C');
});

test('a remote group lists each member’s result', async ({ openHome, fleet }) => {
  const phone = await openAwayFromHome(openHome, [BEDSIDE, DESK_LAMP, SHELF], {
    groups: [{ name: 'Lights', type: 'light', memberIds: ['P1', 'P2', 'A1'] }],
  });
  await fleet.getOutlet('P2').setConditions({ power: 'silent' });
  await phone.openTab('Groups');
  await phone.getByRole('switch', 'Lights light').click();
  await expect(phone.getByTestId('result-summary')).toHaveText('2 ok, 1 offline');
  expect(fleet.getOutlet('P1').faceplate.nightlight.on).toBe(true);
});

test('a remote routine runs every step', async ({ openHome, fleet }) => {
  const returning = [
    { targetType: 'device', targetId: 'A1', property: 'kelvin', value: 3000 },
    { targetType: 'device', targetId: 'P1', property: 'brightness', value: 15 },
  ];
  const phone = await openAwayFromHome(openHome, [BEDSIDE, SHELF], { routines: { returning } });
  await phone.tapButton('Returning');
  await expect(phone.getByTestId('run-state')).toHaveText('Done');
  expect(fleet.getOutlet('A1').faceplate.colorLight.state.leds[0].kelvin).toBe(3000);
  expect(fleet.getOutlet('P1').faceplate.nightlight.brightness).toBe(15);
});

test('a remote update reaches done', async ({ openHome, fleet }) => {
  const phone = await openAwayFromHome(openHome, [
    { ...BEDSIDE, revision: 'B', availableFirmware: { mcu: '1.3.0' }, updateStepMs: 60 },
  ]);
  await phone.openDeviceSettings('P1');
  await phone.startFirmwareUpdate(/^Outlet \(mcu\)/);
  await expect(phone.getByTestId('update-stage')).toHaveText('Done');
  expect(fleet.getOutlet('P1').firmware.mcu).toBe('1.3.0');
});

test('an update that ended while the phone was away is not blamed for a later outage', async ({
  openHome,
  fleet,
}) => {
  const phone = await openHome([
    { ...BEDSIDE, availableFirmware: { mcu: '1.3.0' }, updateStepMs: 300 },
  ]);
  await phone.signInFromSettings();
  await phone.openSettingsRow('Remote control');
  await expect(phone.getByText('The bridge is online')).toBeVisible();
  await phone.goBack();
  await phone.openTab('Home');
  await phone.openDeviceSettings('P1');
  await phone.startFirmwareUpdate(/^Outlet \(mcu\)/);
  await expect.poll(() => fleet.getOutlet('P1').updateProgress).not.toBeNull();
  phone.changeSettings({ isAway: true });
  await expect(phone.getByTestId('update-stage')).toHaveText('Done', { timeout: 30_000 });
  await phone.goBack(3);

  await fleet.getOutlet('P1').setConditions({ power: 'unplugged' });
  await phone.getByRole('switch', 'Bedside power').click();
  await expect(phone.getByTestId('toast')).toContainText("Can't reach device");
});

test('Offline blames the outlet when the bridge cannot reach it', async ({ openHome, fleet }) => {
  const phone = await openAwayFromHome(openHome);
  await phone.openDevice('P1');
  await fleet.getOutlet('P1').setConditions({ power: 'unplugged' });
  await expect(phone.getByText(/^The outlet isn’t answering/)).toBeVisible();
});

test('Offline says when the phone has no internet', async ({ openHome }) => {
  const phone = await openAwayFromHome(openHome);
  await phone.openDevice('P1');
  await phone.page.context().setOffline(true);
  await expect(phone.getByText(/^This phone has no internet/)).toBeVisible();
});

test('the card about remote control stays dismissed', async ({ openHome, stack }) => {
  const { phone } = await openWithoutBridge({ openHome, stack });
  await phone.tapButton('Dismiss');
  await phone.relaunch();
  await phone.openSettingsRow('Remote control');
  await expect(phone.getByText('No bridge is linked')).toBeVisible();
  await expect(phone.page.getByText('Remote control isn’t set up')).toHaveCount(0);
});

test('a computer is linked with the app’s code, its loss gives one banner, and it can be unlinked', async ({
  openHome,
  stack,
  fleet,
}) => {
  const { phone } = await openWithoutBridge({ openHome, stack });
  await phone.tapButton('Set up');
  await phone.tapButton('Link a computer');
  const [, serverUrl, code] = /--server (\S+) --code (\S+)/.exec(
    await phone.getByTestId('command').textContent(),
  );
  const bridge = await startFleetBridge(fleet, serverUrl, code);
  await expect(phone.getByText('The bridge is online')).toBeVisible();

  await bridge.stop();
  await phone.relaunchAwayFromHome();
  await phone.expectStatus('P1', 'Offline');
  await expect(phone.getByText(/^Last contact .*\d+:\d\d/)).toHaveCount(1);
  await phone.tapButton('Check bridge');
  await phone.tapButton('Unlink bridge');
  await phone.tapDialogButton('Unlink');
  await expect(phone.getByText('No bridge is linked')).toBeVisible();
});

test('phone bridge: a phone at home relays for a phone that is away, also after a restart', async ({
  openHome,
  openPhone,
  stack,
  fleet,
}) => {
  const { phone: sparePhone, credentials } = await openWithoutBridge({ openHome, stack });
  await sparePhone.tapButton('Set up');
  await sparePhone.tapButton('Use this phone as the bridge');
  await sparePhone.tapDialogButton('Use this phone');
  await expect(sparePhone.getByText(/^This phone is the bridge/)).toBeVisible();
  await sparePhone.relaunch();

  const awayPhone = await openPhone({ settings: { isAway: true } });
  await awayPhone.signInFromWelcome(credentials);
  await awayPhone.getRoomCard('Bedroom').click();
  await awayPhone.expectStatus('P1', 'Remote');
  await awayPhone.getByRole('switch', 'Bedside power').click();
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([true, true]);
  expect(fleet.getOutlet('P1').server.clientCount).toBe(1);

  await sparePhone.setInForeground(false);
  await expect(awayPhone.getByText('The bridge is offline')).toBeVisible();
});

test('history: 7 and 30 days come from the server, and the CSV keeps names as text', async ({
  openHome,
  stack,
}) => {
  const phone = await openAwayFromHome(openHome, [{ ...BEDSIDE, name: '=Bedside' }]);
  const {
    rows: [home],
  } = await stack.database.$client.query('SELECT id FROM homes');
  const temp = [...Array(20 * BUCKETS_PER_DAY).fill(5), ...Array(8 * BUCKETS_PER_DAY).fill(12)];
  await storeHistories(stack.database, home.id, [
    {
      deviceId: 'P1',
      series: { firstBucket: getRecentRange(30, Date.now()).firstBucket, values: { temp } },
    },
  ]);

  await phone.tapButton('Open room Bedroom');
  await phone.tapButton(/^Temperature/);
  await phone.openTab('7 days');
  await expect(phone.getByText('Low 12.0 °C')).toBeVisible();
  await phone.openTab('30 days');
  await expect(phone.getByText('Low 5.0 °C')).toBeVisible();

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Export CSV'),
  ]);
  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines.length).toBeGreaterThan(27 * BUCKETS_PER_DAY);
  expect(lines[1]).toMatch(/,"Bedroom","'=Bedside",5$/);
});

import { BEDSIDE, expect, test } from '../support/journey';

const UPDATABLE = {
  ...BEDSIDE,
  availableFirmware: { mcu: '1.3.0', faceplate: '2.1.0' },
  updateStepMs: 60,
};

async function openSettings({ openHome, fleet }, spec, options) {
  const phone = await openHome([spec], options);
  await phone.openDeviceSettings('P1');
  return { phone, outlet: fleet.getOutlet('P1') };
}

test('a device can be renamed and moved', async ({ openHome, fleet }) => {
  const { phone } = await openSettings({ openHome, fleet }, BEDSIDE);
  await phone.tapButton(/^Name/);
  await phone.fillField('Name', 'Cot');
  await phone.tapDialogButton('Save');
  await phone.tapButton(/^Room/);
  await phone.getByRole('radio', 'Unassigned').click();
  await phone.relaunch();
  await phone.getRoomCard('Unassigned').click();
  await expect(phone.getDeviceRow('P1')).toContainText('Cot');
});

test('Child Lock blocks the button while the app still switches the outlet', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openSettings({ openHome, fleet }, BEDSIDE);
  await phone.getByRole('switch', 'Child Lock').click();
  await expect(phone.getByRole('switch', 'Child Lock')).toBeChecked();
  outlet.pressButton();
  expect(outlet.sockets).toEqual([false, false]);
  await phone.goBack(2);
  await expect(phone.getByRole('img', 'Child Lock is on')).toBeVisible();
  await phone.getByRole('switch', 'Bedside power').click();
  await expect.poll(() => outlet.sockets).toEqual([true, true]);
});

test('in a °F region, an offset of 1.8 saved twice is applied once', async ({
  openHome,
  fleet,
}) => {
  const { phone } = await openSettings(
    { openHome, fleet },
    { ...BEDSIDE, sensors: { temp: 20 } },
    { contextOptions: { locale: 'en-US' } },
  );
  await phone.fillField('Temperature offset (°F)', '+1,8');
  await phone.tapButton('Save offsets');
  await phone.tapButton('Save offsets');
  await phone.relaunch();
  await expect(phone.getRoomCard('Bedroom')).toContainText('69.8 °F');
  await phone.openDeviceSettings('P1');
  await expect(phone.getByRole('textbox', 'Temperature offset (°F)')).toHaveValue('1.8');
});

for (const revision of ['A', 'B']) {
  test(`check 11: an mcu update on revision ${revision} shows both versions and reaches done`, async ({
    openHome,
    fleet,
  }) => {
    const { phone, outlet } = await openSettings({ openHome, fleet }, { ...UPDATABLE, revision });
    await phone.startFirmwareUpdate(/^Outlet \(mcu\)/);
    await expect(phone.getByText('1.2.0')).toBeVisible();
    await expect(phone.getByText('1.3.0')).toBeVisible();
    await expect(phone.getByTestId('update-stage')).toHaveText('Done');
    await expect(phone.getByText('100%')).toBeVisible();
    expect(outlet.firmware.mcu).toBe('1.3.0');
  });
}

test('an update that goes silent at 40 % fails at that stage after a restart, and can be retried', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openSettings(
    { openHome, fleet },
    { ...UPDATABLE, updateOutcome: 'stall' },
    { beforeLaunch: (page) => page.clock.install() },
  );
  await phone.startFirmwareUpdate(/^Faceplate/);
  await expect(phone.getByText('40%')).toBeVisible();
  await phone.relaunch();
  await expect(phone.getByRole('switch', 'Bedside power')).toBeDisabled();
  await phone.page.clock.fastForward('01:01');
  await expect(phone.getByRole('switch', 'Bedside power')).toBeEnabled();
  await phone.expectStatus('P1', 'Local');

  await phone.openSettingsRow(/^Bedside Faceplate/);
  await expect(phone.getByTestId('update-stage')).toHaveText('Failed while downloading');
  await outlet.setConditions({ updateOutcome: 'succeed' });
  await phone.tapButton('Retry');
  await phone.tapButton('Start update');
  await expect(phone.getByTestId('update-stage')).toHaveText('Done');
});

test('the finished notice appears on any screen, once, even if a push repeats it', async ({
  openHome,
  fleet,
  stack,
}) => {
  const { phone } = await openSettings({ openHome, fleet }, { ...UPDATABLE, updateStepMs: 200 });
  await phone.startFirmwareUpdate(/^Outlet \(mcu\)/);
  await phone.goBack(3);
  const toast = phone.getByTestId('toast');
  await expect(toast).toHaveText('Bedside was updated to 1.3.0.');

  // If the repeat were shown, it would replace the faceplate's notice.
  stack.simulation.sendPush({
    deviceId: 'P1',
    component: 'faceplate',
    stage: 'done',
    targetVersion: '2.1.0',
  });
  await expect(toast).toHaveText('Bedside was updated to 2.1.0.');
  stack.simulation.sendPush({
    deviceId: 'P1',
    component: 'mcu',
    stage: 'done',
    targetVersion: '1.3.0',
  });
  await phone.page.waitForTimeout(300);
  expect(await toast.allTextContents()).not.toContain('Bedside was updated to 1.3.0.');
});

test('keep on: the outlet toggle skips the socket, and switching it off asks first', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openSettings({ openHome, fleet }, BEDSIDE);
  outlet.pressButton();
  await phone.tapButton(/^Bottom socket/);
  await phone.fillField('Bottom socket', 'Freezer');
  await phone.tapDialogButton('Save');
  await phone.getByRole('switch', 'Keep on: Freezer').click();
  await phone.goBack();

  await phone.getByRole('switch', 'Bedside power').click();
  await expect.poll(() => outlet.sockets).toEqual([false, true]);
  await expect(phone.getByRole('switch', 'Bedside power')).not.toBeChecked();
  await phone.getByRole('switch', 'Freezer').click();
  await expect(phone.getByRole('heading', 'Switch off Freezer?')).toBeVisible();
  expect(outlet.sockets).toEqual([false, true]);
  await phone.tapDialogButton('Switch off');
  await expect.poll(() => outlet.sockets).toEqual([false, false]);
});

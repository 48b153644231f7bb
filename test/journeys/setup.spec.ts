import { BEDSIDE, DESK_LAMP, expect, SHELF, test } from '../support/journey';
import { nameOutlet, openDiscovery, openInstallStep } from '../support/setupFlow';

const PAIRING_OUTLET = { ...BEDSIDE, isPairing: true, discriminator: 3840 };

async function typeMatterCode(phone, code) {
  await phone.fillField('Matter code', code);
  await phone.tapButton('Use this code');
}

async function openMatterEntry(openPhone) {
  const phone = await openDiscovery(openPhone);
  await phone.tapButton('Matter code');
  return phone;
}

async function typeAddress(phone, address) {
  await phone.tapButton('Type address');
  await phone.fillField('Address', address);
  await phone.tapDialogButton('Connect');
}

test('check 2: a Model P in pairing mode is added to Bedroom with the Local chip and its toggle', async ({
  openPhone,
  fleet,
}) => {
  await fleet.addOutlets([SHELF, PAIRING_OUTLET]);
  const phone = await openDiscovery(openPhone);
  await expect(phone.getByRole('button', /^Model/)).toHaveText([/P1.*Pairing mode/, /A1/]);
  await phone.tapButton(/^Model P P1/);
  await nameOutlet(phone, 'Bedside');
  await phone.tapButton('Done');
  await expect(phone.getRoomCard('Bedroom')).toContainText('1 device · 1 online');
  await phone.expectStatus('P1', 'Local');
  await phone.getByRole('switch', 'Bedside power').click();
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([true, true]);
});

for (const [model, faceplateTitle] of [
  ['P', 'Attach the sensor faceplate'],
  ['A', 'Attach the color faceplate'],
]) {
  test(`each installation step of Model ${model} has a video whose time advances`, async ({
    openPhone,
  }) => {
    const phone = await openInstallStep(openPhone, { model });
    for (const title of [
      'Switch off the breaker',
      'Test that it’s dead',
      'Fit the outlet',
      faceplateTitle,
      'Switch the power back on',
    ]) {
      await expect(phone.getByRole('heading', title)).toBeVisible();
      await expect
        .poll(() => phone.page.locator('video').evaluate((video) => video.currentTime))
        .toBeGreaterThan(0.1);
      await phone.tapButton('Next');
    }
    await expect(phone.getByText('Step 3 of 6')).toBeVisible();
  });
}

test('with no connection a step shows its still, its text and a retry', async ({ openPhone }) => {
  const phone = await openInstallStep(openPhone, {
    beforeLaunch: (page) => page.route('**/videos/**', (route) => route.abort()),
  });
  await expect(phone.getByText('The video needs a connection')).toBeVisible();
  await expect(phone.getByRole('img', 'Switch off the breaker')).toBeVisible();
  await expect(phone.getByText('This is mains wiring.')).toBeVisible();
  await phone.page.unrouteAll();
  await phone.tapButton('Retry');
  await expect
    .poll(() => phone.page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0.1);
});

test('a double tap on Next does not skip a safety step', async ({ openPhone }) => {
  const phone = await openInstallStep(openPhone, { beforeLaunch: (page) => page.clock.install() });
  const { clock, touchscreen } = phone.page;
  const { x, y } = await phone.getPoint(phone.getByRole('button', 'Next'));
  // With the page's clock paused, a slow machine cannot stretch the gap between the taps.
  await clock.pauseAt(Date.now() + 60_000);
  await touchscreen.tap(x, y);
  await expect(phone.getByRole('heading', /^Install, part 2/)).toBeVisible();
  await touchscreen.tap(x, y);
  await clock.resume();
  await phone.goBack();
  await expect(phone.getByRole('heading', /^Install, part 1/)).toBeVisible();
});

test('a refused new room name does not block adding to an existing room', async ({
  openPhone,
  fleet,
}) => {
  await fleet.addOutlet(BEDSIDE);
  const phone = await openDiscovery(openPhone);
  await phone.tapButton(/^Model P P1/);
  await phone.getByRole('radio', 'New room').click();
  await phone.fillField('New room name', 'x'.repeat(31));
  await nameOutlet(phone, 'Bedside');
  await expect(phone.getByText('Use 30 characters or fewer.')).toBeVisible();
  await phone.getByRole('radio', 'Bedroom').click();
  await phone.tapButton('Add outlet');
  await expect(phone.getByText('Bedside is ready')).toBeVisible();
});

test('Back keeps what was entered', async ({ openPhone, fleet }) => {
  await fleet.addOutlet(BEDSIDE);
  const phone = await openDiscovery(openPhone);
  await phone.tapButton(/^Model P P1/);
  await phone.fillField('Device name', 'Half typed');
  await phone.goBack();
  await phone.tapButton(/^Model P P1/);
  await expect(phone.getByRole('textbox', 'Device name')).toHaveValue('Half typed');
});

test('Identify blinks the light of a discovered outlet and restores it', async ({
  openPhone,
  fleet,
}) => {
  const outlet = await fleet.addOutlet(BEDSIDE);
  const phone = await openDiscovery(openPhone);
  await phone.tapButton('Identify P1');
  await expect
    .poll(() => outlet.writes.map(({ callbackArgs: [isOn] }) => isOn))
    .toEqual([0, 1, 0, 1, 0, 1, 0, 0]);
  expect(outlet.faceplate.nightlight).toEqual({ on: false, brightness: 40 });
});

test('an outlet of the other model is explained', async ({ openPhone, fleet }) => {
  await fleet.addOutlet(SHELF);
  const phone = await openDiscovery(openPhone);
  await phone.tapButton(/^Model A A1/);
  await expect(phone.getByText('This is a Model A, not a Model P')).toBeVisible();
});

test('an outlet is added by its typed address, and not a second time after Add another', async ({
  openPhone,
  fleet,
}) => {
  const outlet = await fleet.addOutlet(BEDSIDE);
  const phone = await openDiscovery(openPhone);
  await typeAddress(phone, ` http://${outlet.lanHost}/ `);
  await nameOutlet(phone, 'Bedside');
  await phone.tapButton('Add another');
  await expect(phone.getByText('1 outlet already added')).toBeVisible();
  await typeAddress(phone, outlet.lanHost);
  await expect(phone.getByText(/already in Flat as “Bedside”/)).toBeVisible();
});

test('Add another goes on to a second outlet', async ({ openPhone, fleet }) => {
  await fleet.addOutlets([BEDSIDE, DESK_LAMP]);
  const phone = await openDiscovery(openPhone);
  await phone.tapButton(/^Model P P1/);
  await nameOutlet(phone, 'Bedside');
  await phone.tapButton('Add another');
  await expect(phone.getByRole('button', 'Identify P2')).toBeVisible();
  await phone.tapButton(/^Model P P2/);
  await nameOutlet(phone, 'Desk lamp');
  await phone.tapButton('Done');
  await expect(phone.getRoomCard('Bedroom')).toContainText('2 devices · 2 online');
});

test('finding nothing leads to advice', async ({ openPhone }) => {
  const phone = await openDiscovery(openPhone);
  await expect(phone.getByText('No new outlet found yet')).toBeVisible();
});

for (const code of ['3497-011-2332', '3497 011 2332']) {
  test(`the typed code "${code}" adds its outlet and is not stored`, async ({
    openPhone,
    fleet,
  }) => {
    await fleet.addOutlets([PAIRING_OUTLET, { ...DESK_LAMP, isPairing: true, discriminator: 100 }]);
    const phone = await openMatterEntry(openPhone);
    await typeMatterCode(phone, code);
    await nameOutlet(phone, 'Bedside');
    await phone.expectStatus('P1', 'Local');
    expect(await phone.readStorage()).not.toMatch(/20202021|34970112332/);
  });
}

test('each kind of bad code has its own message', async ({ openPhone }) => {
  const phone = await openMatterEntry(openPhone);
  const messageByCode = {
    34970112333: /^One of the digits is wrong/,
    20202021: /^A Matter code has 11 digits/,
    'https://example.com': /^That isn’t a Matter code/,
  };
  for (const [code, message] of Object.entries(messageByCode)) {
    await typeMatterCode(phone, code);
    await expect(phone.getByText(message)).toBeVisible();
  }
});

test('a typed code that fits several outlets lets the user choose', async ({
  openPhone,
  fleet,
}) => {
  await fleet.addOutlets([
    PAIRING_OUTLET,
    { ...DESK_LAMP, isPairing: true, discriminator: 3900 },
    SHELF,
  ]);
  const phone = await openMatterEntry(openPhone);
  await typeMatterCode(phone, '34970112332');
  await expect(phone.getByRole('button', /^Model/)).toHaveText([/P1/, /P2/]);
});

test('an outlet that is not on Wi-Fi yet is handed over, and setup carries on when it appears', async ({
  openPhone,
  fleet,
}) => {
  const phone = await openMatterEntry(openPhone);
  await typeMatterCode(phone, '34970112332');
  await expect(phone.getByTestId('code')).toHaveText('3497-011-2332');
  await fleet.addOutlet({ ...BEDSIDE, isMatterPaired: true });
  await expect(phone.getByRole('heading', 'Name your outlet')).toBeVisible();
});

test('Device settings leads to Matter setup and shows the pairing', async ({ openHome, fleet }) => {
  const phone = await openHome([PAIRING_OUTLET]);
  await phone.openDeviceSettings('P1');
  await phone.tapButton('Matter Not paired');
  await typeMatterCode(phone, '34970112332');
  await fleet.getOutlet('P1').setConditions({ isPairing: false, isMatterPaired: true });
  await expect(phone.getByText('Paired with Matter')).toBeVisible();
});

test('a denied camera offers typing', async ({ openPhone }) => {
  const phone = await openMatterEntry(openPhone);
  await phone.tapButton('Scan the QR code');
  await expect(phone.getByText('Camera access is off')).toBeVisible();
  await expect(phone.getByRole('textbox', 'Matter code')).toBeVisible();
});

test('a denied local network shows the explainer, and recovers once allowed', async ({
  openPhone,
  fleet,
}) => {
  await fleet.addOutlet(BEDSIDE);
  const phone = await openDiscovery(openPhone, { settings: { isLocalNetworkDenied: true } });
  await expect(phone.getByRole('button', 'Open Settings')).toBeVisible();
  phone.changeSettings({ isLocalNetworkDenied: false });
  await expect(phone.getByRole('button', /^Model P P1/)).toBeEnabled();
  await expect(phone.getByText('Allow local network access')).toHaveCount(0);
});

test('setup can be closed from discovery', async ({ openPhone }) => {
  const phone = await openDiscovery(openPhone);
  await phone.tapButton('Close setup');
  await expect(phone.getRoomCard('Bedroom')).toBeVisible();
});

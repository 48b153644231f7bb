import { TEST_LOGIN } from '../../dev/testLogin';
import { BEDSIDE, createAccount, DESK_LAMP, expect, test } from '../support/journey';

async function openSignedInHome({ openHome, stack }, outlets = [BEDSIDE]) {
  const credentials = await createAccount(stack, 'owner@example.com');
  const phone = await openHome(outlets);
  await phone.signInFromSettings(credentials);
  await phone.expectEverythingSaved();
  return { phone, credentials };
}

async function expectLocalControl(phone, fleet) {
  await phone.openTab('Home');
  await phone.getByRole('switch', 'Bedside power').click();
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([true, true]);
  await phone.expectStatus('P1', 'Local');
}

test('a new account from Welcome goes on to Create Home', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Sign in (for remote)');
  await phone.tapButton('Create an account');
  await phone.submitCredentials(
    { email: ' New@Example.com ', password: 'a long password' },
    'Create account',
  );
  await expect(phone.getByRole('heading', 'Create your home')).toBeVisible();
});

test('two browsers on one account converge after offline edits and deletions', async ({
  openHome,
  openPhone,
  stack,
}) => {
  const { phone, credentials } = await openSignedInHome({ openHome, stack }, [BEDSIDE, DESK_LAMP]);
  const secondPhone = await openPhone();
  await secondPhone.signInFromWelcome(credentials);
  await expect(secondPhone.getRoomCard('Bedroom')).toContainText('2 devices');

  await secondPhone.page.route(`${stack.serverUrl}/**`, (route) => route.abort());
  await phone.openSettingsRow('Name and rooms');
  await phone.tapButton('Delete Bedroom');
  await phone.tapDialogButton('Delete');
  await secondPhone.openSettingsRow('Name and rooms');
  for (const [buttonName, fieldLabel, name] of [
    ['Edit Bedroom', 'Room name', 'Nursery'],
    [/^Home name/, 'Home name', 'Loft'],
  ]) {
    await secondPhone.tapButton(buttonName);
    await secondPhone.fillField(fieldLabel, name);
    await secondPhone.tapDialogButton('Save');
  }
  await secondPhone.goBack();
  await secondPhone.tapButton(/^Account/);
  await expect(secondPhone.getByText('2 changes not saved to your account yet')).toBeVisible();
  await secondPhone.page.unrouteAll();
  await secondPhone.relaunch();

  await phone.goBack();
  await phone.openTab('Home');
  for (const eachPhone of [phone, secondPhone]) {
    await expect(eachPhone.getByRole('button', /^Loft .*switch home/)).toBeVisible();
    await expect(eachPhone.getByTestId('room-card')).toHaveText([/Unassigned.*2 devices/]);
  }
});

test('two phones that added the same outlets while signed out are offered a merge', async ({
  openHome,
  stack,
}) => {
  const { phone, credentials } = await openSignedInHome({ openHome, stack });
  const secondPhone = await openHome([BEDSIDE, DESK_LAMP], {
    groups: [{ name: 'Lamps', type: 'light', memberIds: ['P1', 'P2'] }],
  });
  await secondPhone.signInFromSettings(credentials);
  await secondPhone.tapButton('Merge homes');
  await secondPhone.tapDialogButton('Merge');
  await expect(phone.getRoomCard('Bedroom')).toContainText('2 devices');
  await expect(phone.getByRole('button', 'Merge homes')).toHaveCount(0);
  await phone.openTab('Groups');
  await expect(phone.getByRole('button', /^Lamps 2 lights/)).toBeVisible();
});

test('signing out keeps records and local control, and removes the token', async ({
  openHome,
  stack,
  fleet,
}) => {
  const { phone } = await openSignedInHome({ openHome, stack });
  expect(await phone.readStorage()).toContain('token');
  await phone.openSettingsRow(/^Account/);
  await phone.tapButton('Sign out');
  await phone.tapDialogButton('Sign out');
  await expectLocalControl(phone, fleet);
  expect(await phone.readStorage()).not.toContain('token');
});

test('a revoked session gives one sign-in hint and stops calling the server', async ({
  openHome,
  openPhone,
  stack,
}) => {
  const { phone, credentials } = await openSignedInHome({ openHome, stack });
  const secondPhone = await openPhone({ beforeLaunch: (page) => page.clock.install() });
  await secondPhone.signInFromWelcome(credentials);
  await expect(secondPhone.getRoomCard('Bedroom')).toBeVisible();
  await phone.openSettingsRow(/^Account/);
  await phone.tapButton('Change password');
  await phone.fillField('Current password', credentials.password);
  await phone.fillField('New password', 'another password');
  // The phone asks once why its session ended.
  const refusal = secondPhone.page.waitForResponse(`${stack.serverUrl}/me`);
  await phone.tapButton('Save password');
  await refusal;

  await expect(secondPhone.getByText('You were signed out')).toBeVisible();
  await expect(secondPhone.getByRole('button', 'Sign in')).toHaveCount(1);
  const requestedUrls = [];
  for (const event of ['request', 'websocket'])
    secondPhone.page.on(event, (request) => requestedUrls.push(request.url()));
  await secondPhone.page.clock.fastForward('02:00');
  await secondPhone.openTab('Guide');
  expect(requestedUrls.filter((url) => url.includes(new URL(stack.serverUrl).host))).toEqual([]);
});

test('a forgotten password is reset with an emailed code', async ({ openPhone, stack }) => {
  const { email } = await createAccount(stack, 'owner@example.com');
  const phone = await openPhone();
  await phone.tapButton('Sign in (for remote)');
  await phone.tapButton('Forgot password?');
  await phone.fillField('Email', email);
  await phone.tapButton('Send code');
  await expect.poll(() => stack.simulation.mails).toHaveLength(1);
  await phone.fillField(
    'Code from the email',
    /\w{4}-\w{4}/.exec(stack.simulation.mails[0].text)[0].toLowerCase(),
  );
  await phone.fillField('New password', 'another password');
  await phone.tapButton('Set new password');
  await expect(phone.getByRole('heading', 'Create your home')).toBeVisible();
});

test('deleting the account keeps the home on the phone', async ({ openHome, stack, fleet }) => {
  const { phone, credentials } = await openSignedInHome({ openHome, stack });
  await phone.openSettingsRow(/^Account/);
  await phone.tapButton('Delete account');
  await phone.fillField('Password', credentials.password);
  await phone.tapDialogButton('Delete');
  await expectLocalControl(phone, fleet);
  await expect(phone.getByText('You were signed out')).toHaveCount(0);
});

test('a slow server fails sign-in after 10 s with a retry, and local control goes on', async ({
  openHome,
  stack,
  fleet,
}) => {
  const phone = await openHome([BEDSIDE]);
  await phone.page.route(`${stack.serverUrl}/auth/sign-in`, () => {});
  await phone.openSettingsRow(/^Sign in/);
  await phone.submitCredentials(TEST_LOGIN);
  await expect(phone.getByRole('button', 'Retry')).toBeVisible({ timeout: 20_000 });
  await phone.goBack();
  await expectLocalControl(phone, fleet);
});

test('with Wi-Fi up and the internet down, control works and the chip says Local', async ({
  openHome,
  stack,
  fleet,
}) => {
  const { phone } = await openSignedInHome({ openHome, stack });
  await phone.page.route(`${stack.serverUrl}/**`, (route) => route.abort());
  await phone.page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await phone.relaunch();
  await phone.expectStatus('P1', 'Local');
  await expectLocalControl(phone, fleet);
});

test('the stand-in accounts can answer 401, which shows inline', async ({ openPhone }) => {
  const phone = await openPhone({ settings: { backend: 'standIn', standInSignIn: 'refuse' } });
  await phone.signInFromWelcome();
  await expect(phone.getByText('That email and password don’t match.')).toBeVisible();
});

test('the stand-in relay returns the chosen result, and a failure reverts with a toast', async ({
  openHome,
}) => {
  const phone = await openHome([BEDSIDE], {
    settings: { backend: 'standIn', standInResults: { P1: 'failed' } },
  });
  await phone.signInFromSettings();
  phone.changeSettings({ isAway: true });
  await phone.expectStatus('P1', 'Remote');
  await phone.getByRole('switch', 'Bedside power').click();
  await expect(phone.getByTestId('toast')).toContainText('That didn’t work for Bedside.');
  await expect(phone.getByRole('switch', 'Bedside power')).not.toBeChecked();
});

test('sharing: a second account joins by invite, controls the home, and loses it on removal', async ({
  openHome,
  openPhone,
  fleet,
}) => {
  // Storage is searched for this serial, and a short one can occur in a random session token.
  const serial = 'SHARED-OUTLET';
  const ownerPhone = await openHome([{ ...BEDSIDE, serial }]);
  await ownerPhone.signInFromSettings();
  await ownerPhone.openSettingsRow('Sharing');
  await ownerPhone.tapButton('Invite someone');
  const code = await ownerPhone.getByTestId('code').textContent();

  const memberPhone = await openPhone({ settings: { isAway: true } });
  await memberPhone.tapButton('Join a home');
  await memberPhone.tapButton('Create an account');
  await memberPhone.submitCredentials(
    { email: 'member@example.com', password: 'a long password' },
    'Create account',
  );
  await memberPhone.fillField('Invite code', 'AAAA-AAAA');
  await memberPhone.tapButton('Join home');
  await expect(memberPhone.getByText(/That code isn’t right/)).toBeVisible();
  await memberPhone.fillField('Invite code', code.toLowerCase().replace('-', ' '));
  await memberPhone.tapButton('Join home');
  await memberPhone.getRoomCard('Bedroom').click();
  await memberPhone.expectStatus(serial, 'Remote');
  await memberPhone.getByRole('switch', 'Bedside power').click();
  await expect.poll(() => fleet.getOutlet(serial).sockets).toEqual([true, true]);

  await memberPhone.openDevice(serial);
  await expect.poll(() => memberPhone.readStorage()).toContain(serial);
  await ownerPhone.tapButton('Remove member@example.com');
  await ownerPhone.tapDialogButton('Remove');
  await expect(memberPhone.getByRole('heading', 'Sconce')).toBeVisible();
  await expect.poll(() => memberPhone.readStorage()).not.toContain(serial);
  expect(await memberPhone.readStorage()).not.toContain('Bedside');
});

test('a home that is deleted on another phone closes its open screens and says so', async ({
  openHome,
  openPhone,
  stack,
}) => {
  const { phone, credentials } = await openSignedInHome({ openHome, stack });
  await phone.tapButton('Edit routines');
  const secondPhone = await openPhone();
  await secondPhone.signInFromWelcome(credentials);
  await secondPhone.openSettingsRow('Add a home');
  await secondPhone.fillField('Home name', 'Cabin');
  await secondPhone.tapButton('Create home');
  await secondPhone.openSettingsRow(/^Flat 1 room/);
  await secondPhone.tapButton('Delete home');
  await secondPhone.fillField(/Type the home’s name/, 'Flat');
  await secondPhone.tapDialogButton('Delete');
  await expect(phone.getByTestId('toast')).toHaveText('Flat was deleted on another phone.');
  await expect(phone.getByRole('button', /^Cabin .*switch home/)).toBeVisible();
});

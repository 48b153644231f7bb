import { range } from 'es-toolkit';
import { BEDSIDE, DESK_LAMP, expect, test } from '../support/journey';

const DARK_PAGE = 'rgb(17, 24, 39)';

async function openLongHome({ fleet, openPhone }) {
  const roomNames = ['Kitchen', ...range(1, 14).map((index) => `Room ${index}`)];
  await fleet.addOutlets(roomNames.map((_name, index) => ({ serial: `P${index}`, model: 'P' })));
  const rooms = roomNames.map((name, index) => ({
    name,
    devices: [{ id: `P${index}`, name: `Outlet ${index}` }],
  }));
  const phone = await openPhone({ layout: { name: 'House', rooms } });
  await expect(phone.getByText('14 devices · 14 online')).toBeVisible();
  await phone.getRoomCard('Kitchen').click();
  await phone.expectStatus('P0', 'Local');
  await phone.getByTestId('room-list').evaluate((list) => (list.scrollTop = 180));
  return phone;
}

async function expectKeptPosition(phone) {
  await expect(phone.getByTestId('room-list')).toHaveJSProperty('scrollTop', 180);
  await expect(phone.getRoomCard('Kitchen')).toHaveAttribute('aria-expanded', 'true');
}

function getBackgroundColor(locator) {
  return locator.evaluate((element) => {
    while (getComputedStyle(element).backgroundColor === 'rgba(0, 0, 0, 0)')
      element = element.parentElement;
    return getComputedStyle(element).backgroundColor;
  });
}

test('check 1: a first home shows its empty room', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Add a device');
  await phone.fillField('Home name', ' Flat ');
  await phone.fillField('First room (optional)', 'Bedroom');
  await phone.tapButton('Create home');
  await expect(phone.getByRole('button', /^Flat .*switch home/)).toBeVisible();
  await expect(phone.getRoomCard('Bedroom')).toContainText('No devices yet');
});

test('a name that is too long is refused beside its field', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Add a device');
  await phone.fillField('Home name', 'x'.repeat(41));
  await phone.tapButton('Create home');
  await expect(phone.getByText('Use 40 characters or fewer.')).toBeVisible();
});

test('check 10: scroll position and expansion survive a visit to the Guide', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openLongHome({ fleet, openPhone });
  await phone.openTab('Guide');
  await expect(phone.getByRole('heading', 'Lighting')).toBeVisible();
  await phone.openTab('Home');
  await expectKeptPosition(phone);
});

test('scroll position survives a visit to a device far down the list', async ({ openHome }) => {
  const phone = await openHome(
    range(20).map((index) => ({ serial: `P${index}`, model: 'P', name: `Outlet ${index}` })),
  );
  const roomList = phone.getByTestId('room-list');
  await roomList.evaluate((list) => (list.scrollTop = 1500));
  await expect(phone.getDeviceRow('P12')).toBeInViewport({ ratio: 1 });
  await phone.openDevice('P12');
  await phone.goBack();
  await expect(phone.getDeviceRow('P12')).toBeInViewport({ ratio: 1 });
  await expect(roomList).toHaveJSProperty('scrollTop', 1500);
});

test('scroll position and expansion are kept for each home, across a restart', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openLongHome({ fleet, openPhone });
  await phone.tapButton(/switch home/);
  await phone.tapButton('Add a home');
  await phone.fillField('Home name', 'Cabin');
  await phone.tapButton('Create home');
  await expect(phone.getByTestId('room-list')).toHaveJSProperty('scrollTop', 0);
  await phone.tapButton(/^Cabin .*switch home/);
  await phone.getByRole('radio', /^House/).click();
  await expectKeptPosition(phone);
  await phone.relaunch();
  await expectKeptPosition(phone);
});

test('check 12: Dark applies to every tab at once and survives a relaunch', async ({
  openHome,
}) => {
  const phone = await openHome([BEDSIDE]);
  await phone.openTab('Settings');
  await phone.getByRole('radio', 'Dark').click();
  for (const tab of ['Settings', 'Groups', 'Guide']) {
    await phone.openTab(tab);
    expect(await getBackgroundColor(phone.getByRole('heading', tab))).toBe(DARK_PAGE);
  }
  await phone.relaunch();
  expect(await getBackgroundColor(phone.getByTestId('room-list'))).toBe(DARK_PAGE);
});

test('Light and Power on Home switch different things', async ({ openHome, fleet }) => {
  const phone = await openHome([BEDSIDE]);
  const outlet = fleet.getOutlet('P1');
  await phone.getByRole('switch', 'Bedside light').click();
  await expect.poll(() => outlet.faceplate.nightlight.on).toBe(true);
  expect(outlet.sockets).toEqual([false, false]);
});

test('the device screen switches one socket', async ({ openHome, fleet }) => {
  const phone = await openHome([BEDSIDE]);
  await phone.openDevice('P1');
  await phone.getByRole('switch', 'Bottom socket').click();
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([false, true]);
  await expect(phone.getByRole('switch', 'Bedside power')).toBeChecked();
});

test('taps on an unreachable outlet revert with a toast and never fire later', async ({
  openHome,
  fleet,
}) => {
  const phone = await openHome([BEDSIDE, DESK_LAMP]);
  const outlet = fleet.getOutlet('P1');
  await outlet.setConditions({ power: 'silent' });
  for (const name of ['power', 'light', 'power', 'power'])
    await phone.getByRole('switch', `Bedside ${name}`).click();
  await expect(phone.getByTestId('toast')).toContainText("Can't reach device");
  await expect(phone.getByRole('switch', 'Bedside power')).not.toBeChecked();
  await outlet.setConditions({ power: 'on' });
  await phone.expectStatus('P1', 'Local');
  expect(outlet.writes).toEqual([]);
});

test('an outlet at a new address keeps its one record, room, group and routine', async ({
  openHome,
  fleet,
}) => {
  const phone = await openHome([BEDSIDE], {
    groups: [{ name: 'All', type: 'light', memberIds: ['P1'] }],
    routines: {
      returning: [{ targetType: 'group', targetId: 'All', property: 'nightOn', value: true }],
    },
  });
  const outlet = fleet.getOutlet('P1');
  await outlet.setConditions({ power: 'unplugged' });
  await phone.expectStatus('P1', 'Offline');
  outlet.server.port = 0;
  await outlet.setConditions({ power: 'on' });
  await expect(phone.getRoomCard('Bedroom')).toContainText('1 device · 1 online');
  await phone.tapButton('Returning');
  await expect.poll(() => outlet.faceplate.nightlight.on).toBe(true);
});

test('a change made while the app was in the background shows on resume', async ({
  openHome,
  fleet,
}) => {
  const phone = await openHome([BEDSIDE]);
  const outlet = fleet.getOutlet('P1');
  await outlet.setConditions({ power: 'silent' });
  await phone.setInForeground(false);
  outlet.pressButton();
  await outlet.setConditions({ power: 'on' });
  await phone.setInForeground(true);
  await expect(phone.getByRole('switch', 'Bedside power')).toBeChecked({ timeout: 3000 });
});

test('rooms can be added, renamed and reordered', async ({ openHome }) => {
  const phone = await openHome([BEDSIDE]);
  await phone.openSettingsRow('Name and rooms');
  await phone.tapButton('Add room');
  await phone.fillField('Room name', 'Hall');
  await phone.tapDialogButton('Add');
  await phone.tapButton('Edit Hall');
  await phone.fillField('Room name', '玄関 🚪');
  await phone.tapDialogButton('Save');
  await phone.tapButton('Move up 玄関 🚪');
  await phone.goBack();
  await phone.openTab('Home');
  await expect
    .poll(() => phone.listTextsFromTop('room-card'))
    .toEqual([expect.stringContaining('玄関 🚪'), expect.stringContaining('Bedroom')]);
});

test('a room cannot take another room’s name', async ({ openHome }) => {
  const phone = await openHome([BEDSIDE]);
  await phone.openSettingsRow('Name and rooms');
  await phone.tapButton('Add room');
  await phone.fillField('Room name', ' bedroom');
  await phone.tapDialogButton('Add');
  await expect(phone.getByText('Another room already has that name.')).toBeVisible();
});

test('deleting a room moves its devices to Unassigned', async ({ openHome }) => {
  const phone = await openHome([BEDSIDE]);
  await phone.openSettingsRow('Name and rooms');
  await phone.tapButton('Delete Bedroom');
  await phone.tapDialogButton('Delete');
  await phone.goBack();
  await phone.openTab('Home');
  await expect(phone.getRoomCard('Unassigned')).toContainText('1 device');
});

test('deleting a home takes its name, and removes its groups and routines', async ({
  openHome,
}) => {
  const phone = await openHome([BEDSIDE], {
    groups: [{ name: 'Night group', type: 'light', memberIds: ['P1'] }],
    routines: {
      leaving: [{ targetType: 'device', targetId: 'P1', property: 'outletOn', value: false }],
    },
  });
  expect(await phone.readStorage()).toMatch(/Night group.*leaving/);
  await phone.openSettingsRow('Name and rooms');
  await phone.tapButton('Delete home');
  await phone.fillField(/Type the home’s name/, 'Loft');
  await phone.tapDialogButton('Delete');
  await expect(phone.getByText('That isn’t the home’s name.')).toBeVisible();
  await phone.fillField(/Type the home’s name/, 'flat ');
  await phone.tapDialogButton('Delete');
  await expect(phone.getByRole('heading', 'Sconce')).toBeVisible();
  await expect.poll(() => phone.readStorage()).not.toMatch(/Night group|leaving/);
});

test('a screen that throws offers a way back and leaves the records untouched', async ({
  openHome,
}) => {
  const phone = await openHome([BEDSIDE]);
  const readHomeRecords = () =>
    phone.page.evaluate(() =>
      Object.entries(localStorage).filter(([key]) => key.startsWith('home/')),
    );
  const recordsBefore = await readHomeRecords();
  await phone.openDevice('P1');
  await phone.page.evaluate(() => {
    // The reading screen is the first to format a time. React logs the error that it catches.
    Intl.DateTimeFormat = undefined;
    console.error = () => {};
  });
  await phone.tapButton(/^Temperature/);
  await expect(phone.getByText('This screen ran into a problem')).toBeVisible();
  await phone.tapButton('Go back');
  await expect(phone.getByRole('switch', 'Nightlight')).toBeVisible();
  expect(await readHomeRecords()).toEqual(recordsBefore);
});

test('a build without a server hides sign-in and works locally', async ({ openHome }) => {
  const phone = await openHome([BEDSIDE], { settings: { backend: 'none' } });
  await phone.openTab('Settings');
  await expect(phone.getByRole('button', 'Name and rooms')).toBeVisible();
  await expect(phone.getByRole('button', /Sign in|Remote control|Sharing/)).toHaveCount(0);
});

test('the longest name leaves the header’s button in view on a narrow phone', async ({
  openHome,
}) => {
  const phone = await openHome([{ ...BEDSIDE, name: 'W'.repeat(40) }], {
    contextOptions: { viewport: { width: 320, height: 568 } },
  });
  await phone.openDevice('P1');
  await expect(phone.getByRole('button', 'Device settings')).toBeInViewport({ ratio: 1 });
});

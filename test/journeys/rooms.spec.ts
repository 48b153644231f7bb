import { range } from 'es-toolkit';
import { BEDSIDE, DESK_LAMP, expect, test } from '../support/journey';

async function openTwoRooms({ fleet, openPhone }) {
  await fleet.addOutlets([BEDSIDE, DESK_LAMP]);
  const rooms = [
    { name: 'Bedroom', devices: [{ id: 'P1', name: 'Bedside' }] },
    { name: 'Study', devices: [{ id: 'P2', name: 'Desk lamp' }] },
  ];
  const phone = await openPhone({ layout: { name: 'Flat', rooms, hasHistory: true } });
  await expect(phone.getByText('2 devices · 2 online')).toBeVisible();
  await phone.tapButton('Browse rooms');
  await expect(phone.getByRole('button', /^Humidity/)).toBeVisible();
  return phone;
}

async function swipeToNextRoom(phone) {
  const list = phone.getByTestId('room-devices');
  await phone.dragFinger(
    await phone.getPoint(list, 0.85, 0.06),
    await phone.getPoint(list, 0.15, 0.06),
  );
}

test('check 5: a Model P without an air quality sensor gives no AQ badge', async ({
  fleet,
  openPhone,
}) => {
  await fleet.addOutlets([{ ...BEDSIDE, sensors: { temp: 20, humidity: 40 } }, DESK_LAMP]);
  const rooms = [
    { name: 'Bedroom', devices: [{ id: 'P1', name: 'Bedside' }] },
    { name: 'Study', devices: [{ id: 'P2', name: 'Desk lamp' }] },
  ];
  const phone = await openPhone({ layout: { name: 'Flat', rooms } });
  await expect(phone.getRoomCard('Study')).toContainText('AQ Good');
  await expect(phone.getRoomCard('Bedroom')).toContainText('20.0 °C');
  await expect(phone.getRoomCard('Bedroom')).not.toContainText('AQ');
});

test('a room card shows the mean temperature, any presence and the worst air', async ({
  openHome,
}) => {
  const phone = await openHome([
    { ...BEDSIDE, sensors: { temp: 20, presence: 0, aq: 20 } },
    { ...DESK_LAMP, sensors: { temp: 23, presence: 1, aq: 140 } },
  ]);
  await expect(phone.getRoomCard('Bedroom')).toContainText(/21\.5 °C.*Occupied.*AQ Poor/);
});

test('a reading goes stale by itself after 15 minutes, and stays so after a restart', async ({
  openHome,
  fleet,
}) => {
  const phone = await openHome([BEDSIDE], {
    beforeLaunch: (page) => page.clock.install({ time: '2027-01-08T10:00:00Z' }),
  });
  const card = phone.getRoomCard('Bedroom');
  await expect(card).toContainText('Empty');
  await fleet.getOutlet('P1').setConditions({ power: 'unplugged' });
  await phone.expectStatus('P1', 'Offline');
  await phone.page.clock.fastForward('16:00');
  await expect(card).toContainText('as of 10:00');
  await phone.relaunch();
  await expect(card).toContainText(/21\.5 °C.*Unknown.*as of 10:00/);
});

test('a swipe changes the room, and the last room is kept', async ({ fleet, openPhone }) => {
  const phone = await openTwoRooms({ fleet, openPhone });
  await swipeToNextRoom(phone);
  await expect(phone.getByRole('heading', 'Study')).toBeVisible();
  await phone.relaunch();
  await phone.tapButton('Browse rooms');
  await expect(phone.getByRole('heading', 'Study')).toBeVisible();
});

test('dragging a slider in Room detail does not change the room', async ({ fleet, openPhone }) => {
  const phone = await openTwoRooms({ fleet, openPhone });
  const slider = phone.getByRole('slider', 'Bedside brightness');
  await phone.dragFinger(await phone.getPoint(slider, 0.95), await phone.getPoint(slider, 0.2));
  await expect.poll(() => fleet.getOutlet('P1').faceplate.nightlight.brightness).toBeLessThan(10);
  await expect(phone.getByRole('heading', 'Bedroom')).toBeVisible();
});

test('a swipe still works after an outlet went offline during a slider drag', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openTwoRooms({ fleet, openPhone });
  const slider = phone.getByRole('slider', 'Bedside brightness');
  await phone.dragFinger(
    await phone.getPoint(slider, 0.2),
    await phone.getPoint(slider, 0.8),
    async () => {
      await fleet.getOutlet('P1').setConditions({ power: 'unplugged' });
      await expect(slider).toBeHidden();
    },
  );
  await swipeToNextRoom(phone);
  await expect(phone.getByRole('heading', 'Study')).toBeVisible();
});

test('each room keeps its scroll position while the user moves between rooms', async ({
  fleet,
  openPhone,
}) => {
  const devices = range(20).map((index) => ({ id: `P${index}`, name: `Outlet ${index}` }));
  await fleet.addOutlets(devices.map(({ id }) => ({ serial: id, model: 'P' })));
  const rooms = [
    { name: 'Hall', devices },
    { name: 'Study', devices: [] },
  ];
  const phone = await openPhone({ layout: { name: 'Flat', rooms } });
  await expect(phone.getRoomCard('Hall')).toContainText('20 online');
  await phone.tapButton('Browse rooms');
  await expect(phone.getDeviceRow('P0')).toBeVisible();
  await phone.getByTestId('room-devices').evaluate((list) => (list.scrollTop = 1500));
  await expect(phone.getDeviceRow('P11')).toBeInViewport();
  await phone.tapButton('Next room');
  await phone.tapButton('Previous room');
  await expect(phone.getDeviceRow('P11')).toBeInViewport();
});

test('Reading detail shows the low, the high and the value under the finger', async ({
  fleet,
  openPhone,
}) => {
  const phone = await openTwoRooms({ fleet, openPhone });
  await phone.tapButton(/^Temperature/);
  await expect(phone.getByText('Low 19.6 °C')).toBeVisible();
  await expect(phone.getByText('High 23.4 °C')).toBeVisible();
  await phone.getByRole('img', 'Temperature chart').tap();
  await expect(phone.getByTestId('chart-readout')).toHaveText(/\d:\d\d · \d+\.\d °C/);
});

test('Presence says when someone was last there', async ({ fleet, openPhone }) => {
  const phone = await openTwoRooms({ fleet, openPhone });
  await phone.tapButton(/^Presence/);
  await expect(phone.getByText(/^Someone was last here around .*\d:\d\d/)).toBeVisible();
});

test('time without readings is a gap that links to its explanation', async ({ openHome }) => {
  const phone = await openHome([BEDSIDE]);
  await phone.tapButton('Open room Bedroom');
  await phone.tapButton(/^Temperature/);
  await phone.getByRole('img', 'Temperature chart').tap();
  await expect(phone.getByTestId('chart-readout')).toContainText('No reading');
  await phone.tapButton('Why are there gaps?');
  await expect(phone.getByRole('heading', 'History, gaps and export')).toBeVisible();
});

import { range } from 'es-toolkit';
import { BEDSIDE, expect, SHELF, test } from '../support/journey';

async function openDevice({ openHome, fleet }, spec) {
  const phone = await openHome([spec]);
  await phone.openDevice(spec.serial);
  const outlet = fleet.getOutlet(spec.serial);
  return { phone, outlet, getColorState: () => outlet.faceplate.colorLight.state };
}

test('check 3: light 3 takes hue 120 alone, and keeps it after reopening', async ({
  openHome,
  fleet,
}) => {
  const { phone, getColorState } = await openDevice({ openHome, fleet }, SHELF);
  await phone.getByRole('radio', 'Light 3').click();
  const radians = (120 * Math.PI) / 180;
  const point = await phone.getPoint(
    phone.getByTestId('hue-wheel'),
    0.5 + 0.45 * Math.sin(radians),
    0.5 - 0.45 * Math.cos(radians),
  );
  await phone.page.touchscreen.tap(point.x, point.y);
  await expect.poll(() => getColorState().leds.map((led) => led.hue)).toEqual([30, 30, 120, 30]);

  await phone.relaunch();
  await phone.openDevice('A1');
  await phone.getByRole('radio', 'Light 3').click();
  await expect(phone.getByRole('slider', 'Hue')).toHaveAttribute('aria-valuenow', '120');
});

test('check 4: an adaptive range of 60 to 40 cannot be saved', async ({ openHome, fleet }) => {
  const { phone, outlet } = await openDevice({ openHome, fleet }, BEDSIDE);
  await phone.fillField('Minimum %', '60');
  await phone.fillField('Maximum %', '40');
  await phone.tapButton('Save range');
  await expect(phone.getByText('Maximum must be higher than minimum.')).toBeVisible();
  expect(outlet.writes).toEqual([]);
});

test('correcting the minimum clears the maximum’s error', async ({ openHome, fleet }) => {
  const { phone } = await openDevice({ openHome, fleet }, BEDSIDE);
  const rangeError = phone.getByText('Maximum must be higher than minimum.');
  await phone.fillField('Minimum %', '90');
  await phone.tapButton('Save range');
  await expect(rangeError).toBeVisible();
  await phone.fillField('Minimum %', '10');
  await expect(rangeError).toBeHidden();
});

test('a refused adaptive range stays in its fields for another try', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openDevice({ openHome, fleet }, BEDSIDE);
  await outlet.setConditions({ isRefusingWrites: true });
  await phone.fillField('Minimum %', '12');
  await phone.tapButton('Save range');
  await expect(phone.getByTestId('toast')).toContainText('The outlet refused.');
  await expect(phone.getByText(/^Follows the room: 5%/)).toBeVisible();
  await expect(phone.getByRole('textbox', 'Minimum %')).toHaveValue('12');
});

test('a saved adaptive range drives the nightlight until a brightness is set', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openDevice(
    { openHome, fleet },
    { ...BEDSIDE, sensors: { lux: 100 } },
  );
  await phone.getByRole('switch', 'Nightlight').click();
  await phone.fillField('Minimum %', '10');
  await phone.fillField('Maximum %', '60 %');
  await phone.tapButton('Save range');
  await phone.getByRole('switch', 'Adaptive brightness').click();
  await expect(phone.getByRole('slider', 'Brightness')).toHaveAttribute('aria-valuenow', '35');
  await phone.getByRole('slider', 'Brightness').press('End');
  await expect(phone.getByRole('switch', 'Adaptive brightness')).not.toBeChecked();
  await expect.poll(() => outlet.faceplate.nightlight.brightness).toBe(100);
});

test('the light follows a slider before the finger lifts, and the first quarter of it is under 10 %', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openDevice({ openHome, fleet }, BEDSIDE);
  const slider = phone.getByRole('slider', 'Brightness');
  await phone.dragFinger(
    await phone.getPoint(slider, 0.8),
    await phone.getPoint(slider, 0.245),
    () => expect.poll(() => outlet.faceplate.nightlight).toEqual({ on: true, brightness: 8 }),
  );
  await expect(slider).toHaveAttribute('aria-valuenow', '8');
});

test('the light follows the wheel before the finger lifts', async ({ openHome, fleet }) => {
  const { phone, getColorState } = await openDevice({ openHome, fleet }, SHELF);
  const wheel = phone.getByTestId('hue-wheel');
  await phone.dragFinger(
    await phone.getPoint(wheel, 0.5, 0.1),
    await phone.getPoint(wheel, 0.5, 0.75),
    () => expect.poll(() => getColorState().leds[0]).toMatchObject({ on: true, hue: 180, sat: 50 }),
  );
});

test('a drag that starts in a blank corner of the wheel changes nothing', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openDevice({ openHome, fleet }, SHELF);
  const wheel = phone.getByTestId('hue-wheel');
  await phone.dragFinger(
    await phone.getPoint(wheel, 0.03, 0.97),
    await phone.getPoint(wheel, 0.03, 0.3),
  );
  // Writes keep their order, so any from the drag would have arrived before this one.
  await phone.getByRole('switch', 'Top socket').click();
  await expect.poll(() => outlet.sockets).toEqual([true, false]);
  expect(outlet.writes).toHaveLength(1);
});

test('old states that arrive after a drag do not move the slider, and a real change does', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openDevice({ openHome, fleet }, BEDSIDE);
  const slider = phone.getByRole('slider', 'Brightness');
  await phone.dragFinger(await phone.getPoint(slider, 0.38), await phone.getPoint(slider, 0.825));
  await expect.poll(() => outlet.faceplate.nightlight.brightness).toBe(80);
  for (const brightness of [20, 50]) outlet.pushFrame(15, [1, brightness]);
  outlet.pressButton();
  await expect(phone.getByRole('switch', 'Top socket')).toBeChecked();
  expect(await slider.getAttribute('aria-valuenow')).toBe('80');

  outlet.faceplate.nightlight.brightness = 33;
  outlet.pushState(15);
  await expect(slider).toHaveAttribute('aria-valuenow', '33');
});

test('scrolling across a slider changes nothing', async ({ openHome, fleet }) => {
  const phone = await openHome(
    range(8).map((index) => ({ serial: `P${index}`, model: 'P', name: `Lamp ${index}` })),
  );
  const start = await phone.getPoint(phone.getByRole('slider', 'Lamp 2 brightness'));
  await phone.dragFinger(start, { x: start.x + 25, y: start.y - 250 });
  await expect
    .poll(() => phone.getByTestId('room-list').evaluate((list) => list.scrollTop))
    .toBeGreaterThan(100);
  expect(fleet.outlets.flatMap((outlet) => outlet.writes)).toEqual([]);
});

test('a palette colours the lights', async ({ openHome, fleet }) => {
  const { phone, getColorState } = await openDevice({ openHome, fleet }, SHELF);
  await phone.getByRole('radio', 'Sunset').click();
  await expect.poll(() => getColorState().leds.map((led) => led.hue)).toEqual([38, 12, 335, 285]);
});

test('White sets the colour temperature', async ({ openHome, fleet }) => {
  const { phone, getColorState } = await openDevice({ openHome, fleet }, SHELF);
  await phone.openTab('White');
  await phone.getByRole('slider', 'Color temperature').press('End');
  await expect
    .poll(getColorState)
    .toMatchObject({ mode: 2, leds: Array(4).fill({ on: true, kelvin: 6500 }) });
});

test('Effects sets the effect and its speed', async ({ openHome, fleet }) => {
  const { phone, getColorState } = await openDevice({ openHome, fleet }, SHELF);
  await phone.openTab('Effects');
  await phone.getByRole('radio', 'Stars').click();
  await phone.getByRole('slider', 'Speed').press('End');
  await expect.poll(getColorState).toMatchObject({ mode: 7, speed: 7 });
});

test('presence light: the toggle makes the nightlight follow presence', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openDevice({ openHome, fleet }, BEDSIDE);
  await phone.getByRole('switch', 'Nightlight on presence').click();
  await expect.poll(() => outlet.faceplate.preferences.occupancyNightlightFeature).toBe(1);
  outlet.setSensors({ presence: 1 });
  await expect(phone.getByRole('switch', 'Nightlight')).toBeChecked();
});

test('presence light: the toggle is hidden where the outlet lacks the setting', async ({
  openHome,
  fleet,
}) => {
  const { phone } = await openDevice(
    { openHome, fleet },
    { ...BEDSIDE, missingPreferences: ['occupancyNightlightFeature'] },
  );
  await expect(phone.getByRole('switch', 'Adaptive brightness')).toBeVisible();
  await expect(phone.getByRole('switch', 'Nightlight on presence')).toHaveCount(0);
});

test('a missing faceplate is explained, and its controls are hidden', async ({
  openHome,
  fleet,
}) => {
  const { phone, outlet } = await openDevice({ openHome, fleet }, BEDSIDE);
  outlet.setFaceplateAttached(false);
  await expect(phone.getByText('No faceplate is answering')).toBeVisible();
  await expect(phone.getByRole('slider', 'Brightness')).toHaveCount(0);
});

test('Home hides the light controls of a missing faceplate', async ({ openHome, fleet }) => {
  const phone = await openHome([BEDSIDE]);
  await expect(phone.getByRole('switch', 'Bedside light')).toBeVisible();
  fleet.getOutlet('P1').setFaceplateAttached(false);
  await expect(phone.getByRole('switch', 'Bedside light')).toBeHidden();
});

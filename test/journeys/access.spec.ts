import axe from 'axe-core';
import { BEDSIDE, DESK_LAMP, expect, SHELF, test } from '../support/journey';
import { SCREEN_TOURS } from '../support/screenTours';

const CONTROL_SELECTOR =
  'button, input, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab], [role=slider]';
const MAX_TAB_PRESSES = 60;

async function listAxeProblems(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            !control.closest('[aria-hidden=true]') &&
            Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map((control) => `target under 44 points: ${control.ariaLabel ?? control.textContent}`),
    );
}

for (const colorScheme of ['light', 'dark']) {
  for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
    test(`access: nothing serious and no small target in ${tourName}, ${colorScheme}`, async ({
      fleet,
      stack,
      openPhone,
    }) => {
      test.slow();
      const problems = [];
      const openWithScheme = (options) =>
        openPhone({ ...options, contextOptions: { colorScheme, reducedMotion: 'reduce' } });
      await runTour({ fleet, stack, openPhone: openWithScheme }, async ({ page }, screenName) => {
        const screenProblems = [
          ...(await listAxeProblems(page)),
          ...(await listSmallTargets(page)),
        ];
        problems.push(...screenProblems.map((problem) => `${screenName}: ${problem}`));
      });
      expect(problems).toEqual([]);
    });
  }
}

/** Moves to `control` with the Tab key alone, then presses `keys`. */
async function operateByKeyboard({ page }, control, ...keys) {
  await expect(control).toBeVisible();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  for (const key of keys) await page.keyboard.press(key);
}

test('access: a keyboard toggles an outlet', async ({ openHome, fleet }) => {
  const phone = await openHome([BEDSIDE]);
  await operateByKeyboard(phone, phone.getByRole('switch', 'Bedside power'), 'Enter');
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([true, true]);
});

test('access: a keyboard sets light 3’s hue', async ({ openHome, fleet }) => {
  const phone = await openHome([SHELF]);
  await operateByKeyboard(phone, phone.getByRole('button', /^Shelf/), 'Enter');
  await operateByKeyboard(phone, phone.getByRole('radio', 'Light 3'), 'Enter');
  await operateByKeyboard(phone, phone.getByRole('slider', 'Hue'), ...Array(9).fill('ArrowRight'));
  await expect
    .poll(() => fleet.getOutlet('A1').faceplate.colorLight.state.leds.map((led) => led.hue))
    .toEqual([30, 30, 120, 30]);
});

test('access: a keyboard reorders a step', async ({ openHome }) => {
  const leaving = ['P1', 'P2'].map((targetId) => ({
    targetType: 'device',
    targetId,
    property: 'outletOn',
    value: false,
  }));
  const phone = await openHome([BEDSIDE, DESK_LAMP], { routines: { leaving } });
  await operateByKeyboard(phone, phone.getByRole('button', 'Edit routines'), 'Enter');
  await operateByKeyboard(phone, phone.getByRole('button', 'Move up Turn off Desk lamp'), 'Enter');
  await expect
    .poll(async () => (await phone.listTextsFromTop('reorderable-row'))[0])
    .toContain('Desk lamp');
});

test('access: a keyboard changes room', async ({ openPhone }) => {
  const phone = await openPhone({
    layout: { name: 'Flat', rooms: ['Bedroom', 'Study'].map((name) => ({ name, devices: [] })) },
  });
  await operateByKeyboard(phone, phone.getByRole('button', 'Browse rooms'), 'Enter');
  await operateByKeyboard(phone, phone.getByRole('button', 'Next room'), 'Enter');
  await expect(phone.getByRole('heading', 'Study')).toBeVisible();
});

test('access: the back key closes a sheet before its screen', async ({ openHome }) => {
  const phone = await openHome([BEDSIDE]);
  await phone.openDeviceSettings('P1');
  await phone.tapButton(/^Room/);
  await phone.getByRole('radio', 'Unassigned').hover();
  await phone.page.keyboard.press('Escape');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await expect(phone.getByRole('heading', 'Device settings')).toBeVisible();
});

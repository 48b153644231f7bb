import { BEDSIDE, DESK_LAMP, expect, SHELF, test } from '../support/journey';

const OUTLETS = [BEDSIDE, DESK_LAMP, SHELF];

async function openLightGroup(openHome) {
  const phone = await openHome(OUTLETS, {
    groups: [{ name: 'Lights', type: 'light', memberIds: ['P1', 'P2', 'A1'] }],
  });
  await phone.openTab('Groups');
  await phone.tapButton(/^Lights/);
  return phone;
}

async function openNewGroup(openHome) {
  const phone = await openHome(OUTLETS);
  await phone.openTab('Groups');
  await phone.tapButton('Add group');
  await phone.fillField('Group name', 'Evening');
  return phone;
}

for (const power of ['unplugged', 'silent']) {
  test(`check 6: a group with one ${power} light shows 2 ok and 1 offline within 6 s`, async ({
    openHome,
    fleet,
  }) => {
    const phone = await openLightGroup(openHome);
    await fleet.getOutlet('P2').setConditions({ power });
    await phone.getByRole('radio', 'All on').click();
    await expect(phone.getByTestId('result-summary')).toHaveText('2 ok, 1 offline', {
      timeout: 6000,
    });
    await expect(phone.getByTestId('outcome')).toHaveText([
      /Bedside.*OK/,
      /Desk lamp.*Offline/,
      /Shelf.*OK/,
    ]);
    expect(fleet.getOutlet('P1').faceplate.nightlight.on).toBe(true);
    expect(fleet.getOutlet('A1').faceplate.colorLight.state.leds[0].on).toBe(true);
  });
}

test('Retry sends the command only to the members that missed it', async ({ openHome, fleet }) => {
  const phone = await openLightGroup(openHome);
  await fleet.getOutlet('P2').setConditions({ isRefusingWrites: true });
  await phone.getByRole('radio', 'All on').click();
  await expect(phone.getByTestId('result-summary')).toHaveText('2 ok, 1 failed');
  await expect(phone.getByTestId('group-state')).toHaveText('Mixed');
  await fleet.getOutlet('P2').setConditions({ isRefusingWrites: false });
  await phone.tapButton('Retry 1');
  await expect(phone.getByTestId('result-summary')).toHaveText('3 ok');
  expect(fleet.outlets.map(({ writes }) => writes.length)).toEqual([1, 2, 1]);
});

test('a light group dims Model P and Model A together', async ({ openHome, fleet }) => {
  const phone = await openNewGroup(openHome);
  await phone.tapButton('Select all in Bedroom');
  await phone.tapButton('Save group');
  await phone.tapButton(/^Evening 3 lights/);
  await phone.getByRole('slider', 'Brightness').press('End');
  await expect(phone.getByTestId('result-summary')).toHaveText('3 ok');
  expect(fleet.getOutlet('P1').faceplate.nightlight.brightness).toBe(100);
  expect(fleet.getOutlet('A1').faceplate.colorLight.state.leds[0].brightness).toBe(100);
});

test('an outlet group can take a single socket', async ({ openHome, fleet }) => {
  const phone = await openNewGroup(openHome);
  await phone.getByRole('radio', 'Outlets').click();
  await phone.getByRole('checkbox', 'Bedside').click();
  await phone.getByRole('radio', 'Bottom socket').click();
  await phone.tapButton('Save group');
  await phone.getByRole('switch', 'Evening power').click();
  await expect.poll(() => fleet.getOutlet('P1').sockets).toEqual([false, true]);
});

test('an empty group cannot be saved', async ({ openHome }) => {
  const phone = await openNewGroup(openHome);
  await phone.tapButton('Save group');
  await expect(phone.getByText('Pick at least one device.')).toBeVisible();
});

test('leaving the editor with typed text asks first', async ({ openHome }) => {
  const phone = await openNewGroup(openHome);
  await phone.goBack();
  await phone.tapDialogButton('Keep editing');
  await expect(phone.getByRole('textbox', 'Group name')).toHaveValue('Evening');
  await phone.goBack();
  await phone.tapDialogButton('Discard');
  await expect(phone.getByText('No groups yet')).toBeVisible();
});

test('a group can be edited and then deleted', async ({ openHome }) => {
  const phone = await openLightGroup(openHome);
  await phone.tapButton('Edit group');
  await phone.getByRole('checkbox', 'Shelf').click();
  await phone.tapButton('Save group');
  await expect(phone.getByText('2 lights · 2 online')).toBeVisible();
  await phone.tapButton('Edit group');
  await phone.fillField('Group name', 'Unsaved name');
  await phone.tapButton('Delete group');
  await phone.tapDialogButton('Delete');
  await expect(phone.getByText('No groups yet')).toBeVisible();
});

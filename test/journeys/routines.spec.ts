import { BEDSIDE, DESK_LAMP, expect, SHELF, test } from '../support/journey';

const OUTLETS = [BEDSIDE, DESK_LAMP, SHELF];
const LEAVING = OUTLETS.map(({ serial }) => ({
  targetType: 'device',
  targetId: serial,
  property: 'outletOn',
  value: false,
}));
const GROUP_STEP = { targetType: 'group', targetId: 'Sockets', property: 'outletOn', value: false };

async function openWithOutletsOn(
  { openHome, fleet },
  options = { routines: { leaving: LEAVING } },
  outlets = OUTLETS,
) {
  const phone = await openHome(outlets, options);
  fleet.outlets.forEach((outlet) => outlet.pressButton());
  return phone;
}

test('check 7: Leaving with step 2 offline ends Partial, with step 3 ok', async ({
  openHome,
  fleet,
}) => {
  const phone = await openWithOutletsOn({ openHome, fleet });
  await fleet.getOutlet('P2').setConditions({ power: 'unplugged' });
  await phone.tapButton('Leaving');
  await expect(phone.getByTestId('run-state')).toHaveText('Partial');
  await expect(phone.getByTestId('outcome')).toHaveText([
    /^1.*OK/,
    /^2\. Turn off Desk lamp.*Offline/,
    /^3.*OK/,
  ]);
  expect(fleet.getOutlet('A1').sockets).toEqual([false, false]);
});

test('an empty routine opens its editor, where a step is added, edited and run', async ({
  openHome,
  fleet,
}) => {
  const phone = await openHome(OUTLETS);
  await phone.tapButton('Returning');
  await phone.tapButton('Add step');
  await phone.tapButton('Shelf');
  await phone.tapButton('Save step');
  await phone.tapButton('Edit Turn on Shelf');
  await phone.getByRole('radio', 'Palette').click();
  await phone.getByRole('radio', 'Ocean').click();
  await phone.tapButton('Save step');
  await expect(phone.getByTestId('reorderable-row')).toHaveText([/Set Shelf to the Ocean palette/]);
  expect(fleet.getOutlet('A1').writes).toEqual([]);
  await phone.goBack();
  await phone.tapButton('Returning');
  await expect(phone.getByTestId('run-state')).toHaveText('Done');
  expect(fleet.getOutlet('A1').faceplate.colorLight.state.leds[0]).toMatchObject({
    on: true,
    hue: 172,
  });
});

test('steps can be dragged into a new order and deleted', async ({ openHome, fleet }) => {
  const phone = await openWithOutletsOn({ openHome, fleet });
  await phone.tapButton('Edit routines');
  const handles = phone.getByTestId('drag-handle');
  await phone.dragFinger(
    await phone.getPoint(handles.first()),
    await phone.getPoint(handles.last(), 0.5, 0.9),
    () =>
      expect
        .poll(async () => (await phone.listTextsFromTop('reorderable-row'))[1])
        .toContain('Shelf'),
  );
  await expect(phone.getByRole('button', 'Move down Turn off Bedside')).toBeDisabled();
  await phone.tapButton('Delete Turn off Desk lamp');
  await phone.tapDialogButton('Delete');
  await phone.relaunch();
  await phone.tapButton('Leaving');
  await expect(phone.getByTestId('outcome')).toHaveText([
    /^1\. Turn off Shelf/,
    /^2\. Turn off Bedside/,
  ]);
});

test('closing the sheet does not stop the run, and its result can be reopened', async ({
  openHome,
  fleet,
}) => {
  const phone = await openWithOutletsOn({ openHome, fleet });
  await fleet.getOutlet('P1').setConditions({ power: 'silent' });
  await phone.tapButton('Leaving');
  await phone.tapButton('Close');
  await phone.tapButton('Last run: Leaving, Partial');
  await expect(phone.getByTestId('outcome')).toHaveText([/Offline/, /OK/, /OK/]);
});

test('a run cut off by a restart is unfinished and never resumes', async ({ openHome, fleet }) => {
  const phone = await openWithOutletsOn(
    { openHome, fleet },
    { routines: { leaving: [...Array(20).fill(LEAVING[0]), LEAVING[2]] } },
  );
  await fleet.getOutlet('P1').setConditions({ delayMs: 500 });
  await phone.tapButton('Leaving');
  await expect(phone.getByTestId('run-state')).toHaveText('Running');
  await phone.relaunch();
  await fleet.getOutlet('P1').setConditions({ delayMs: 0 });
  await phone.expectStatus('A1', 'Local');
  await phone.tapButton('Last run: Leaving, Unfinished');
  await expect(phone.getByTestId('outcome').last()).toContainText('No result');
  expect(fleet.getOutlet('A1').writes).toEqual([]);
});

test('a group step is ok only if every member is, and opens to show them', async ({
  openHome,
  fleet,
}) => {
  const phone = await openWithOutletsOn(
    { openHome, fleet },
    {
      groups: [{ name: 'Sockets', type: 'outlet', memberIds: ['P1', 'P2'] }],
      routines: { leaving: [GROUP_STEP] },
    },
  );
  await fleet.getOutlet('P2').setConditions({ power: 'unplugged' });
  await phone.tapButton('Leaving');
  await phone.tapButton(/^1\. Turn off Sockets/);
  await expect(phone.getByTestId('outcome')).toHaveText([
    /Sockets.*Offline/,
    /Bedside.*OK/,
    /Desk lamp.*Offline/,
  ]);
});

test('removing a group’s only member says what it affects, leaves no ghost row, and the empty group’s step fails', async ({
  openHome,
  fleet,
}) => {
  const phone = await openWithOutletsOn(
    { openHome, fleet },
    {
      groups: [{ name: 'Sockets', type: 'outlet', memberIds: ['P1'] }],
      routines: { leaving: [LEAVING[0], GROUP_STEP] },
    },
  );
  await phone.openDeviceSettings('P1');
  await phone.tapButton('Remove device');
  await expect(phone.page.getByRole('dialog')).toContainText(
    'The group “Sockets” will be empty. Leaving loses 1 step.',
  );
  await phone.tapDialogButton('Remove');
  await phone.tapButton('Leaving');
  await expect(phone.getByTestId('run-state')).toHaveText('Failed');
  await expect(phone.getByTestId('outcome')).toHaveText([
    /Turn off Sockets.*This group has no devices.*Failed/,
  ]);
});

test('keep on: a routine leaves the socket on, says so, and is still done', async ({
  openHome,
  fleet,
}) => {
  const options = {
    groups: [{ name: 'Sockets', type: 'outlet', memberIds: ['P1'] }],
    routines: { leaving: [GROUP_STEP] },
  };
  const phone = await openWithOutletsOn({ openHome, fleet }, options, [
    { ...BEDSIDE, device: { socket1KeepOn: true } },
  ]);
  await phone.tapButton('Leaving');
  await expect(phone.getByTestId('run-state')).toHaveText('Done');
  await expect(phone.getByTestId('outcome')).toContainText('A Keep on socket was left on.');
  expect(fleet.getOutlet('P1').sockets).toEqual([true, false]);
});

async function openAdaptiveStep(openHome) {
  const phone = await openHome([BEDSIDE]);
  await phone.tapButton('Returning');
  await phone.tapButton('Add step');
  await phone.tapButton('Bedside');
  await phone.getByRole('radio', 'Adaptive').click();
  return phone;
}

test('typing a step’s minimum keeps the cursor in that field', async ({ openHome }) => {
  const phone = await openAdaptiveStep(openHome);
  await phone.fillField('Maximum %', '');
  await phone.fillField('Minimum %', '');
  await phone.page.keyboard.type('10', { delay: 100 });
  await expect(phone.getByRole('textbox', 'Minimum %')).toHaveValue('10');
});

test('a step that switches Adaptive off can be saved after a bad range was typed', async ({
  openHome,
}) => {
  const phone = await openAdaptiveStep(openHome);
  await phone.fillField('Minimum %', '');
  await phone.getByRole('switch', 'Adaptive brightness').click();
  await phone.tapButton('Save step');
  await expect(phone.getByTestId('reorderable-row')).toContainText('Turn off adaptive brightness');
});

test('a step takes a typed adaptive range, and cannot be saved with a bad one', async ({
  openHome,
}) => {
  const phone = await openAdaptiveStep(openHome);
  await phone.fillField('Minimum %', '90');
  await expect(phone.getByRole('button', 'Save step')).toBeDisabled();
  await phone.fillField('Maximum %', '95');
  await phone.tapButton('Save step');
  await expect(phone.getByTestId('reorderable-row')).toContainText('adapt from 90% to 95%');
});

import { Fleet } from '../../dev/outlets/fleet';
import { addOutlet, createHome, launchApp } from './support/app';
import { attachOutlet, OUTLET_HOST } from './support/localNetwork';
import { nativeModules } from './support/nativeModules';

let fleet;
let outlet;
let app;

async function launchWithOutlet(model) {
  const serial = `SIM-${model}1`;
  fleet = new Fleet();
  outlet = await fleet.addOutlet({ serial, model, transport: 'tcp' });
  attachOutlet(outlet);
  app = await launchApp({ serverUrl: 'https://sconce.test' });
  await createHome(app);
  await addOutlet(app, { model, serial, name: 'Bedside' });
}

async function expectRole(role, name) {
  expect(await app.screen.findByRole(role, { name })).toBeTruthy();
}

afterEach(() => fleet.stop());

describe('with a Model P', () => {
  beforeEach(() => launchWithOutlet('P'));

  test('switches the outlet over TCP at its announced address', async () => {
    await app.pressElement('switch', 'Bedside power');
    await app.waitFor(() => expect(outlet.sockets).toEqual([true, true]));
    const [, host, port] = nativeModules.TcpSockets.connect.mock.lastCall;
    expect({ host, port }).toEqual({ host: OUTLET_HOST, port: 3333 });
  });

  test('sets the brightness from the native slider’s events', async () => {
    const wrapper = await app.screen.findByLabelText('Bedside brightness');
    const { props } = wrapper.findByType('RNCSlider');
    props.onRNCSliderSlidingStart({ nativeEvent: { value: 0 } });
    props.onRNCSliderSlidingComplete({ nativeEvent: { value: 100 } });
    await app.waitFor(() => expect(outlet.writes).toMatchObject([{ callbackArgs: [1, 100] }]));
  });

  test('removes the device from its settings, through a dialog', async () => {
    await app.pressButton(/Bedside/);
    await app.pressButton('Device settings');
    await app.pressButton('Remove device');
    await app.pressButton('Remove');
    await expectRole('button', 'Add a device to Bedroom');
  });

  test('draws the chart of a reading in the room', async () => {
    await app.pressButton('Open room Bedroom');
    await app.pressButton(/Temperature/);
    const chart = await app.screen.findByLabelText('Temperature chart');
    await app.fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(app.screen.getByTestId('chart-line').props.d).toMatch(/^M\d/);
  });

  test('shows the results of a group command', async () => {
    await app.openTab('Groups');
    await app.pressButton('Add group');
    await app.fillField('Group name', 'Upstairs');
    await app.pressElement('checkbox', /Bedside/);
    await app.pressButton('Save group');
    await app.pressButton(/Upstairs/);
    await app.pressElement('radio', 'All on');
    expect(await app.screen.findByText('1 ok')).toBeTruthy();
  });

  test('shows the progress of a routine in a sheet', async () => {
    await app.pressButton('Edit routines');
    await app.pressButton('Add step');
    await app.pressButton(/Bedside/);
    await app.pressButton('Save step');
    await app.screen.findByTestId('reorderable-row');
    await app.pressButton('Back');
    await app.pressButton('Leaving');
    await expectRole('status', 'Done');
  });
});

test('sends one write for an effect on a Model A', async () => {
  await launchWithOutlet('A');
  await app.pressButton(/Bedside/);
  await app.pressElement('tab', 'White');
  await app.pressElement('tab', 'Effects');
  await app.pressElement('radio', 'Rainbow');
  await app.waitFor(() => expect(outlet.writes).toHaveLength(1));
});

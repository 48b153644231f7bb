import { createHome, launchApp } from './support/app';

let app;

beforeEach(async () => {
  app = await launchApp({ serverUrl: 'https://sconce.test' });
  await createHome(app);
});

test('renders a Guide article that has a video', async () => {
  await app.openTab('Guide');
  await app.pressButton(/Colors, white/);
  expect(await app.screen.findByRole('heading', { name: /Colors, white/ })).toBeTruthy();
});

test('renders the reorderable room list', async () => {
  await app.openTab('Settings');
  await app.pressButton(/Name and rooms/);
  expect(await app.screen.findByLabelText('Edit Bedroom')).toBeTruthy();
});

test('renders the sign-in form', async () => {
  await app.openTab('Settings');
  await app.pressButton(/Sign in/);
  expect(await app.screen.findByLabelText('Password')).toBeTruthy();
});

test('navigates from the home switcher sheet', async () => {
  await app.pressButton(/switch home/);
  await app.pressButton('Add a home');
  expect(await app.screen.findByLabelText('Home name')).toBeTruthy();
});

import { launchApp } from './support/app';

const SIGN_IN_LABEL = 'Sign in (for remote)';

test('renders Welcome on the first launch', async () => {
  const { screen } = await launchApp();
  expect(await screen.findByRole('heading', { name: 'Sconce' })).toBeTruthy();
});

test('resolves class names to native styles', async () => {
  const { screen } = await launchApp();
  const heading = await screen.findByRole('heading', { name: 'Sconce' });
  expect(heading.props.style).toMatchObject({
    fontFamily: 'Montserrat_700Bold',
    fontSize: 44,
    lineHeight: 54,
    color: expect.stringMatching(/^#/),
  });
});

test('hides sign-in without a server address', async () => {
  const { screen } = await launchApp();
  await screen.findByRole('button', { name: 'Add a device' });
  expect(screen.queryByRole('button', { name: SIGN_IN_LABEL })).toBeNull();
});

test('offers sign-in with an https server address', async () => {
  const { screen } = await launchApp({ serverUrl: 'https://sconce.test' });
  expect(await screen.findByRole('button', { name: SIGN_IN_LABEL })).toBeTruthy();
});

test('refuses a server address that is not https', async () => {
  await expect(launchApp({ serverUrl: 'http://sconce.test' })).rejects.toThrow(
    'EXPO_PUBLIC_SERVER_URL must start with https://',
  );
});

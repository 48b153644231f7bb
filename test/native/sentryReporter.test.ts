import { loadPlatformModule, nativeModules, PHONE_MODEL } from './support/nativeModules';

const PRIVATE_MESSAGE = 'Nursery at 192.168.1.40 reported 23.75 °C';
const PRIVATE_PATTERN = /Nursery|192\.168|23\.75 |°C/;

let reporter;

/** Returns the next envelope that the JavaScript SDK hands to the native SDK for upload. */
async function captureEnvelope(triggerReport) {
  const encodedEnvelope = await new Promise((resolve) => {
    nativeModules.RNSentry.captureEnvelope.mockImplementation(async (bytes) => resolve(bytes));
    triggerReport();
  });
  const text = Buffer.from(encodedEnvelope, 'base64').toString();
  const [, , eventText] = text.split('\n');
  return { text, event: JSON.parse(eventText) };
}

function captureUnhandledError(message) {
  return captureEnvelope(() => ErrorUtils.getGlobalHandler()(new TypeError(message), true));
}

function captureTransportFailure() {
  return captureEnvelope(() => reporter.reportTransportFailure('outlet_timeout'));
}

beforeEach(() => {
  // The SDK picks its integrations and its rejection tracking by these, as in a release build.
  globalThis.__DEV__ = false;
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
  ErrorUtils.setGlobalHandler(() => {});
  nativeModules.RNSentry.fetchNativeDeviceContexts.mockResolvedValue({
    contexts: { device: { name: 'Nursery phone' } },
    user: { ip_address: '192.168.1.7' },
    breadcrumbs: [{ category: 'http', message: 'ws://192.168.1.40/ws' }],
  });
  reporter = loadPlatformModule('index').createNativePlatform({
    sentryDsn: 'https://key@127.0.0.1/1',
  }).crashReporter;
});

describe.each([
  ['an unhandled error', () => captureUnhandledError(PRIVATE_MESSAGE)],
  ['a thrown object', () => captureEnvelope(() => reporter.reportError({ name: 'Nursery' }))],
  ['a transport failure', captureTransportFailure],
])('the report of %s', (_title, captureReport) => {
  test('has the phone’s model', async () => {
    const { event } = await captureReport();
    expect(event.contexts.device.model).toBe(PHONE_MODEL);
  });

  test('has no name, address or reading', async () => {
    const { text } = await captureReport();
    expect(text).not.toMatch(PRIVATE_PATTERN);
  });
});

test('keeps the type and stack of an error', async () => {
  const { event } = await captureUnhandledError(PRIVATE_MESSAGE);
  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe('TypeError');
  expect(stacktrace.frames.map((frame) => frame.function)).toContain('captureEnvelope');
});

test('sends no message line that was parsed as a stack frame', async () => {
  const { text } = await captureUnhandledError('No reply\n at Nursery (ws://192.168.1.40:80/ws)');
  expect(text).not.toMatch(PRIVATE_PATTERN);
});

test('names the kind of a transport failure', async () => {
  const { event } = await captureTransportFailure();
  expect(JSON.stringify(event.message)).toContain('Transport failure: outlet_timeout');
});

test('tells Sentry not to record the sender’s IP address', async () => {
  const { event } = await captureTransportFailure();
  expect(event.sdk.settings.infer_ip).toBe('never');
});

test('starts the native SDK without breadcrumbs or personal data', () => {
  const [options] = nativeModules.RNSentry.initNativeSdk.mock.lastCall;
  expect(options).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

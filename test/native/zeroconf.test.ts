import { getScanId, OUTLET_HOST } from './support/localNetwork';
import {
  emitNativeEvent,
  loadModule,
  loadPlatformModule,
  nativeModules,
} from './support/nativeModules';

const RESTART_INTERVAL_MS = 10_000;

function resolveService(serviceType, txt, addresses = [OUTLET_HOST]) {
  const scanId = getScanId(serviceType);
  emitNativeEvent('RNZeroconfResolved', { scanId, name: 'outlet', addresses, txt });
}

function countResolveListeners() {
  return loadModule('react-native').DeviceEventEmitter.listenerCount('RNZeroconfResolved');
}

function listScanIds(nativeMethod) {
  return nativeMethod.mock.calls.map(([scanId]) => scanId);
}

describe('discovery', () => {
  let announcements;
  let stopWatching;

  beforeEach(() => {
    jest.useFakeTimers();
    announcements = [];
    const { createMdnsDiscovery } = loadModule('@sconce/core/hub');
    const discovery = createMdnsDiscovery(loadPlatformModule('zeroconf').browseWithZeroconf);
    stopWatching = discovery.watchOutlets((outlets) => (announcements = outlets));
  });

  afterEach(() => {
    stopWatching();
    jest.useRealTimers();
  });

  test('announces an outlet at its IPv4 address', () => {
    resolveService('invis', { sn: 'SIM-P1' }, ['fe80::1', OUTLET_HOST]);
    expect(announcements).toMatchObject([{ serial: 'SIM-P1', lanHost: OUTLET_HOST }]);
  });

  test('keeps the results of concurrent scans apart', () => {
    resolveService('invis', { sn: 'SIM-P1' });
    resolveService('matterc', { D: '3840' });
    expect(announcements).toMatchObject([{ discriminator: 3840, matterPaired: false }]);
  });

  test('drops an outlet whose service is removed', () => {
    resolveService('invis', { sn: 'SIM-P1' });
    emitNativeEvent('RNZeroconfRemove', { scanId: getScanId('invis'), name: 'outlet' });
    expect(announcements).toEqual([]);
  });

  test('ignores a service without a serial, such as that of the permission check', () => {
    resolveService('invis', {});
    expect(announcements).toEqual([]);
  });

  test('replaces a failed scan at the next restart', () => {
    const scanId = getScanId('invis');
    emitNativeEvent('RNZeroconfError', { scanId, message: 'Starting service discovery failed' });
    jest.advanceTimersByTime(RESTART_INTERVAL_MS);
    expect(getScanId('invis')).not.toBe(scanId);
  });

  test('stops every scan that it started', () => {
    jest.advanceTimersByTime(RESTART_INTERVAL_MS);
    stopWatching();
    const { scan, stop } = nativeModules.RNZeroconf;
    expect(listScanIds(stop)).toEqual(listScanIds(scan));
  });

  test('leaks no listener across restarts', () => {
    const listenerCount = countResolveListeners();
    jest.advanceTimersByTime(RESTART_INTERVAL_MS * 3);
    expect(countResolveListeners()).toBe(listenerCount);
  });
});

test.each([
  ['granted', false],
  ['unknown', false],
  ['denied', true],
])('reads local network status %s as denied: %s', async (status, expected) => {
  nativeModules.RNZeroconf.checkLocalNetworkAccess.mockResolvedValue(status);
  jest.spyOn(loadModule('react-native').PermissionsAndroid, 'request').mockResolvedValue(status);
  expect(await loadPlatformModule('zeroconf').isLocalNetworkDenied()).toBe(expected);
});

import { expect, onTestFinished, test, vi } from 'vitest';
import { createMdnsDiscovery } from './discovery';

const OUTLET_SERVICE = {
  name: 'outlet',
  addresses: ['fe80::1', '192.168.1.40'],
  txt: { sn: 'S1' },
};

function startDiscovery() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const handlersByType = {};
  const listener = vi.fn();
  createMdnsDiscovery(({ type }, handlers) => {
    handlersByType[type] = handlers;
    return () => {};
  }).watchOutlets(listener);
  return { listener, announceService: (type, service) => handlersByType[type].onResolve(service) };
}

test('an outlet is joined with the Matter services at its address', () => {
  const { listener, announceService } = startDiscovery();
  announceService('invis', OUTLET_SERVICE);
  announceService('matterc', { name: 'pairing', addresses: ['192.168.1.40'], txt: { D: '3840' } });
  announceService('matter', { name: 'other device', addresses: ['192.168.1.41'] });
  expect(listener).toHaveBeenLastCalledWith([
    { serial: 'S1', lanHost: '192.168.1.40', discriminator: 3840, matterPaired: false },
  ]);
});

test.each([
  ['no serial', { name: 'rnzeroconf-1', addresses: ['192.168.1.2'], txt: {} }],
  ['a public address', { ...OUTLET_SERVICE, addresses: ['203.0.113.5'] }],
])('a service with %s is ignored', (_name, service) => {
  const { listener, announceService } = startDiscovery();
  announceService('invis', service);
  expect(listener).not.toHaveBeenCalled();
});

test('an outlet that stops answering is dropped', () => {
  const { listener, announceService } = startDiscovery();
  announceService('invis', OUTLET_SERVICE);
  vi.advanceTimersByTime(30_000);
  expect(listener).toHaveBeenLastCalledWith([]);
});

import type { MdnsBrowser } from '@sconce/core/hub';
import Zeroconf from 'react-native-zeroconf';

/** Each Zeroconf instance runs its own scan, so several types can be browsed at once. */
export const browseWithZeroconf: MdnsBrowser = (serviceType, handlers) => {
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', handlers.onResolve);
  zeroconf.on('remove', handlers.onRemove);
  zeroconf.scan(serviceType);
  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
};

/** The check briefly announces a service of its own. It has no serial, so discovery ignores it. */
export async function isLocalNetworkDenied(): Promise<boolean> {
  const zeroconf = new Zeroconf();
  try {
    return (await zeroconf.checkLocalNetworkAccess()) === 'denied';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

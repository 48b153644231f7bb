import type { OutletAnnouncement } from '@sconce/core/outlet';
import { sortBy, uniqBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { selectAllHomes } from '../stores/recordsStore';
import { UserFacingError } from '../utils/errors';
import { useAppStore } from './useAppStore';

export interface SetupOutlets {
  /** Every outlet on the network, added or not. */
  announcements: OutletAnnouncement[];
  /** Outlets that are in no home yet, those in pairing mode first. */
  newOutlets: OutletAnnouncement[];
  /** Says where the outlet is already added, or returns undefined if it is not. */
  describeIfAdded(serial: string): string | undefined;
  /** Rejects with a `UserFacingError` if no outlet answers or it is already added. */
  findOutletAt(lanHost: string): Promise<OutletAnnouncement>;
}

/** Runs discovery, and holds a link to each new outlet so that its model and Identify are at hand. */
export function useSetupOutlets(): SetupOutlets {
  const { hub, lifecycle, writer } = useServices();
  const announcements = useAppStore('live', (live) => live.announcements);
  const allHomes = useAppStore('records', selectAllHomes);
  const [typedOutlets, setTypedOutlets] = useState<OutletAnnouncement[]>([]);

  const newOutlets = useMemo(() => {
    const outlets = uniqBy([...typedOutlets, ...announcements], (outlet) => outlet.serial);
    const unaddedOutlets = outlets.filter(
      ({ serial }) => !allHomes.some(({ deviceById }) => deviceById.has(serial)),
    );
    return sortBy(unaddedOutlets, [(outlet) => outlet.discriminator === null, 'serial']);
  }, [typedOutlets, announcements, allHomes]);

  useEffect(() => {
    hub.setDevices(
      'setup',
      newOutlets.map(({ serial, lanHost }) => ({ id: serial, lanHost, keepOnSockets: [] })),
    );
  }, [hub, newOutlets]);
  useEffect(() => {
    const releaseDiscovery = lifecycle.requestDiscovery();
    return () => {
      hub.setDevices('setup', []);
      releaseDiscovery();
    };
  }, [hub, lifecycle]);

  function describeIfAdded(serial: string): string | undefined {
    const contents = allHomes.find(({ deviceById }) => deviceById.has(serial));
    return (
      contents &&
      `That outlet is already in ${contents.home.name} as “${contents.deviceById.get(serial)?.name}”.`
    );
  }

  async function findOutletAt(lanHost: string): Promise<OutletAnnouncement> {
    const serial = await hub.readSerial(lanHost);
    if (!serial)
      throw new UserFacingError(
        'No outlet answered at that address. Check it, and that this phone is on the same Wi-Fi.',
      );
    const addedText = describeIfAdded(serial);
    if (addedText) {
      // Without mDNS, typing the new address is the way to find a moved outlet again.
      for (const { home, deviceById } of allHomes) {
        if (deviceById.has(serial)) writer.writeRecord(home.id, 'devices', serial, { lanHost });
      }
      throw new UserFacingError(`${addedText} Sconce will use this address for it.`);
    }
    const outlet = { serial, lanHost, discriminator: null, matterPaired: false };
    setTypedOutlets((outlets) => [outlet, ...outlets]);
    return outlet;
  }

  return { announcements, newOutlets, describeIfAdded, findOutletAt };
}

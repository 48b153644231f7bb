import { isEqual } from 'es-toolkit';
import { deviceIdSchema, isLocalHost } from '../model';
import type { OutletAnnouncement } from '../outlet';

export interface OutletDiscovery {
  /** Calls `listener` with the full list whenever it changes. Returns a function that stops it. */
  watchOutlets(listener: (announcements: OutletAnnouncement[]) => void): () => void;
}

export interface MdnsServiceType {
  type: string;
  protocol: 'tcp' | 'udp';
}

export interface MdnsService {
  name: string;
  addresses?: string[];
  txt?: Record<string, unknown>;
}

export interface MdnsHandlers {
  onResolve(service: MdnsService): void;
  onRemove(name: string): void;
}

/** Browses one service type. Returns a function that stops it. */
export type MdnsBrowser = (serviceType: MdnsServiceType, handlers: MdnsHandlers) => () => void;

const OUTLET_SERVICE: MdnsServiceType = { type: 'invis', protocol: 'tcp' };
const MATTER_PAIRING_SERVICE: MdnsServiceType = { type: 'matterc', protocol: 'udp' };
const MATTER_PAIRED_SERVICE: MdnsServiceType = { type: 'matter', protocol: 'tcp' };
export const BROWSED_SERVICE_TYPES = [
  OUTLET_SERVICE,
  MATTER_PAIRING_SERVICE,
  MATTER_PAIRED_SERVICE,
];

/** mDNS libraries do not report an address change or a silent departure, so browsing restarts. */
const RESTART_INTERVAL_MS = 10_000;
const SERVICE_EXPIRY_MS = 25_000;

interface SeenService extends MdnsService {
  serviceType: MdnsServiceType;
  seenAtMs: number;
}

/** Joins each outlet with the Matter services at its address. The advertised port is unreliable. */
function buildAnnouncements(services: SeenService[]): OutletAnnouncement[] {
  const findService = (serviceType: MdnsServiceType, host: string): SeenService | undefined =>
    services.find(
      (service) => service.serviceType === serviceType && service.addresses?.includes(host),
    );

  return services.flatMap((service) => {
    const serial = deviceIdSchema.safeParse(service.txt?.sn).data;
    const lanHost = service.addresses?.find(isLocalHost);
    if (service.serviceType !== OUTLET_SERVICE || !serial || !lanHost) return [];
    const pairingTxt = findService(MATTER_PAIRING_SERVICE, lanHost)?.txt;
    // TXT keys are case-insensitive, and some libraries lower them.
    const discriminator = Number.parseInt(String(pairingTxt?.D ?? pairingTxt?.d), 10);
    return {
      serial,
      lanHost,
      discriminator: Number.isNaN(discriminator) ? null : discriminator,
      matterPaired: findService(MATTER_PAIRED_SERVICE, lanHost) !== undefined,
    };
  });
}

export function createMdnsDiscovery(browse: MdnsBrowser): OutletDiscovery {
  return {
    watchOutlets(listener) {
      const services = new Map<string, SeenService>();
      let announcements: OutletAnnouncement[] = [];

      function publishChanges(): void {
        for (const [key, { seenAtMs }] of services) {
          if (Date.now() - seenAtMs > SERVICE_EXPIRY_MS) services.delete(key);
        }
        const nextAnnouncements = buildAnnouncements([...services.values()]);
        if (isEqual(nextAnnouncements, announcements)) return;
        announcements = nextAnnouncements;
        listener(announcements);
      }

      function startBrowser(serviceType: MdnsServiceType): () => void {
        return browse(serviceType, {
          onResolve: ({ name, addresses, txt }) => {
            const service = { name, addresses, txt, serviceType, seenAtMs: Date.now() };
            services.set(`${serviceType.type}/${name}`, service);
            publishChanges();
          },
          onRemove: (name) => {
            services.delete(`${serviceType.type}/${name}`);
            publishChanges();
          },
        });
      }

      let stopFunctions = BROWSED_SERVICE_TYPES.map(startBrowser);
      const stopBrowsers = (): void => stopFunctions.forEach((stop) => stop());
      const restartTimer = setInterval(() => {
        stopBrowsers();
        stopFunctions = BROWSED_SERVICE_TYPES.map(startBrowser);
        publishChanges();
      }, RESTART_INTERVAL_MS);

      return () => {
        clearInterval(restartTimer);
        stopBrowsers();
      };
    },
  };
}

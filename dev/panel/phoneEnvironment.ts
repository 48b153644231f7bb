import { z } from 'zod';
import type { FirmwareFinishedMessage } from '../../src/types/platform';
import type { FleetAnnouncement } from '../outlets/fleet';

export const DEFAULT_PANEL_PORT = 7100;
export const DEFAULT_PHONE_NAME = 'main';

/** The dev settings of one simulated phone. */
export const phoneSettingsSchema = z.object({
  /** Packets to the home network vanish, with no network event. */
  isAway: z.boolean(),
  isLocalNetworkDenied: z.boolean(),
  /** Read when the app starts. `none` is a build without a server address. */
  backend: z.enum(['server', 'standIn', 'none']),
  standInSignIn: z.enum(['accept', 'refuse', 'timeout']),
  /** By serial. The default is ok. */
  standInResults: z.record(z.string(), z.enum(['ok', 'offline', 'failed'])),
});
export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  isAway: false,
  isLocalNetworkDenied: false,
  backend: 'server',
  standInSignIn: 'accept',
  standInResults: {},
};

/** What the panel streams to the dev entry. */
export interface PhoneEnvironment {
  settings: PhoneSettings;
  serverUrl: string | null;
  announcements: FleetAnnouncement[];
  /** Every test message so far, oldest first. */
  pushMessages: FirmwareFinishedMessage[];
}

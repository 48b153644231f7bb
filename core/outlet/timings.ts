import { REPLY_TIMEOUT_MS } from '../model';

export const DEFAULT_TIMINGS = {
  replyTimeoutMs: REPLY_TIMEOUT_MS,
  probeAfterSilenceMs: 3000,
  /** A write on a link that has been silent for this long is preceded by a probe. */
  probeBeforeWriteMs: 150,
  redialDelayMs: 500,
  /** An update check waits for the outlet's own internet request. */
  updateCheckTimeoutMs: 3000,
  /** For this long after a write, a push may be the late echo of an earlier write. */
  echoWindowMs: 5000,
  verifyDelayMs: 100,
  pollIntervalMs: 5000,
  /** Outlets do not push config changes. */
  configMaxAgeMs: 30_000,
  sensorSilenceMs: 15_000,
  /** A faceplate that is absent for less than this may be rebooting. */
  faceplateRemovalMs: 30_000,
  downloadStallMs: 60_000,
  rebootTimeoutMs: 4 * 60_000,
  /** A restored firmware job gets this long to hear from the outlet before it times out. */
  jobRestoreGraceMs: 5000,
};
export type OutletTimings = typeof DEFAULT_TIMINGS;

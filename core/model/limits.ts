export const LIMITS = {
  homesPerAccount: 20,
  devicesPerAccount: 2000,
  roomsPerHome: 100,
  devicesPerHome: 250,
  groupsPerHome: 200,
  stepsPerRoutine: 200,
  requestBytes: 256 * 1024,
  outletFrameBytes: 64 * 1024,
} as const;

/** An outlet that takes longer than this to reply is treated as unreachable. */
export const REPLY_TIMEOUT_MS = 1500;

/** Every command has a result within this time. */
export const COMMAND_TIMEOUT_MS = 5000;

/** A write must start within this time, so that its reply fits in `COMMAND_TIMEOUT_MS`. */
export const SEND_WINDOW_MS = COMMAND_TIMEOUT_MS - REPLY_TIMEOUT_MS;

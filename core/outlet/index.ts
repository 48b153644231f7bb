export { dialOutlet } from './connection';
export type { LinkCloseCause } from './link';
export { OUTLET_MEMORY_KEY_PREFIX } from './memory';
export * from './outlet';
export * from './timings';
export * from './transports';
export type { RemoteSender, SendOptions } from './writeQueue';

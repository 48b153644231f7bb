export * from './liveUpdater';
export * from './observedCache';

export * from './homeAccess';
export * from './homeCleanup';
export * from './homeMerger';
export * from './openHome';

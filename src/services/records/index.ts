export * from './homeEditor';
export * from './homeOverlap';
export * from './recordWriter';

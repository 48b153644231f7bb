export * from './homeEditor';
export * from './homeMerge';
export * from './recordWriter';

export * from './discovery';
export * from './hub';

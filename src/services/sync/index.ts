export * from './syncRound';
export * from './syncService';

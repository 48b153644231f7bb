export * from './historyStore';
export * from './series';
export * from './summary';

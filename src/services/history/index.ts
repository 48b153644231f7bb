export * from './historyCsv';
export * from './historyService';

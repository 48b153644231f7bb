export * from './documentStore';
export * from './keyValueStorage';

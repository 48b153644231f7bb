export * from './backend';
export * from './httpBackend';

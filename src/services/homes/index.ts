export * from './homeAccess';
export * from './openHome';

export * from './accounts';
export * from './codes';
export * from './errors';
export * from './homes';
export * from './relay';
export * from './socketMessages';
export * from './sync';

export * from './serverSocket';
export * from './webSocket';

export * from './accountService';
export * from './sessionStorage';

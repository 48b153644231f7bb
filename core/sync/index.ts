export * from './homeReplica';
export * from './mergeRecords';
export * from './stamps';

export * from './firmwareNotices';
export * from './outageReports';

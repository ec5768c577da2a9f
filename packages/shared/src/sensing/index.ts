export * from './instrument';
export * from './watchdog';

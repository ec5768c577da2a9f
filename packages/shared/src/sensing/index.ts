export * from './instrument';
export * from './phone-value';
export * from './watchdog';

export * from './work-light';

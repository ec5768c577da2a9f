export * from './report-links';

export * from './report-links';
export * from './report-rules';

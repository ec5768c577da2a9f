export * from './describe-measurement';
export * from './sketch';

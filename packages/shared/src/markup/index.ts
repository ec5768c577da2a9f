export * from './escape';
export * from './file-name';

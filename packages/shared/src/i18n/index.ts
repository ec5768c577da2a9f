export * from './bidi';
export * from './dates';
export * from './languages';
export * from './translate';

export * from './browse';
export type { CardFigure, Library, LibraryEntry, Passage } from './content.types';
export * from './load-library';

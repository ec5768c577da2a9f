import type { DisplayFormat } from '../types';
import type { Library, LibraryEntry, Shelf } from './content.types';

/** A reference category, or a kind of article. */
export type LibrarySection = Pick<LibraryEntry, 'type' | 'category'>;

export interface Listing {
  entries: readonly LibraryEntry[];
  shelves: readonly Shelf[];
}

/** Terms and tools by the alphabet. Cards keep their tables' order, with the tables in the person's units first. */
export function listSection(library: Library, section: LibrarySection, { locale, units }: DisplayFormat): Listing {
  const entries = library.entries.filter(
    ({ type, category }) => type === section.type && category === section.category,
  );
  if (units === 'imperial') entries.sort((a, b) => Number(!a.shelf?.inch) - Number(!b.shelf?.inch));
  const shelves = [...new Map(entries.flatMap(({ shelf }) => (shelf ? [[shelf.id, shelf]] : []))).values()];
  if (section.type === 'glossary' || section.type === 'tool') {
    const { compare } = new Intl.Collator(locale);
    entries.sort((a, b) => compare(a.title, b.title));
  }
  return { entries, shelves };
}

import type { LibrarySection } from '@jobsite/shared/content';
import type { ToolId } from '@jobsite/shared/tools';

const ARTICLE_TOOLS = { glossary: 'glossary', tool: 'encyclopedia', guide: 'guides' } as const;

/** The tool that lists a section. It lends its name and icon to the section's entries. */
export function toolOfSection({ type, category = 'screws' }: LibrarySection): ToolId {
  return type === 'reference' ? category : ARTICLE_TOOLS[type];
}

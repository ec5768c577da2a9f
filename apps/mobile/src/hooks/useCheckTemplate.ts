import { builtInTemplates } from '@jobsite/shared/checklists';
import { CHECK_TEMPLATES, type CheckTemplate } from '@jobsite/shared/types';
import { useRecord } from './useRecords';
import { useText } from './useText';

/** A built-in template or the person's own: undefined while it loads, null if there is none. */
export function useCheckTemplate(id: string | undefined): CheckTemplate | null | undefined {
  const builtIn = builtInTemplates(useText()).find((template) => template.id === id);
  const own = useRecord(CHECK_TEMPLATES, builtIn ? undefined : id);
  return builtIn ?? own;
}

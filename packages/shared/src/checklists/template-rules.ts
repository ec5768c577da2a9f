import type { CheckTemplate, SiteCheck } from '../types';

export type TemplateProblem = 'name' | 'items';

/** The template as it is saved: trimmed, and without the rows that were left blank. */
export function tidyTemplate(template: CheckTemplate): CheckTemplate {
  return {
    ...template,
    name: template.name.trim(),
    builtIn: false,
    items: template.items.map((item) => ({ ...item, text: item.text.trim() })).filter(({ text }) => text !== ''),
    updatedAt: new Date().toISOString(),
  };
}

export function templateProblems(template: CheckTemplate): TemplateProblem[] {
  const { name, items } = tidyTemplate(template);
  const problems: TemplateProblem[] = [];
  if (name === '') problems.push('name');
  if (items.length === 0) problems.push('items');
  return problems;
}

export function blankCheck(id: string): SiteCheck {
  return { id, text: '', required: true };
}

export function blankTemplate(id: string): CheckTemplate {
  return { id, name: '', builtIn: false, items: [blankCheck('1')], updatedAt: new Date().toISOString() };
}

/** Swaps a check with the one above it. */
export function raiseCheck(items: readonly SiteCheck[], index: number): SiteCheck[] {
  const raised = [...items];
  if (index > 0) raised.splice(index - 1, 2, items[index], items[index - 1]);
  return raised;
}

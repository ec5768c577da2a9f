import type { MessageKey, Translate } from '../i18n';
import type { CheckTemplate } from '../types';

// Each template's name, and how many of its checks are required. The rest, which come last, do not apply to every job.
const REQUIRED_CHECKS = {
  site: 7,
  ladder: 6,
  scaffold: 8,
  powerTools: 6,
  excavation: 7,
  hotWork: 8,
  isolation: 8,
  vehicle: 8,
};
type BuiltInName = keyof typeof REQUIRED_CHECKS;

const NAMES = Object.keys(REQUIRED_CHECKS) as BuiltInName[];
const POSITIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
const idOf = (name: BuiltInName): string => `built-in:${name}`;

/** The templates that ship with the app, in one language. */
export function builtInTemplates(t: Translate): CheckTemplate[] {
  return NAMES.map((name) => ({
    id: idOf(name),
    name: t(`builtInCheck.${name}`),
    builtIn: true,
    items: POSITIONS.map((position) => ({
      id: String(position),
      text: t(`builtInCheck.${name}${position}`),
      required: position <= REQUIRED_CHECKS[name],
    })),
    updatedAt: new Date(0).toISOString(),
  }));
}

export function builtInNameKey(templateId: string): MessageKey | undefined {
  const name = NAMES.find((candidate) => idOf(candidate) === templateId);
  return name && `builtInCheck.${name}`;
}

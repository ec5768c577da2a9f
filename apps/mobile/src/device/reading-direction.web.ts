import { readsRightToLeft } from '@jobsite/shared/i18n';
import type { LanguageCode } from '@jobsite/shared/types';

export async function applyReadingDirection(language: LanguageCode): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = readsRightToLeft(language) ? 'rtl' : 'ltr';
}

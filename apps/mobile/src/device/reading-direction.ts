import { readsRightToLeft } from '@jobsite/shared/i18n';
import type { LanguageCode } from '@jobsite/shared/types';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/**
 * A phone turns its native layout only on a reload. `mayReload` is true when a person has just chosen the language,
 * and never at start-up, so a phone that refuses to turn cannot be caught in a loop.
 */
export async function applyReadingDirection(language: LanguageCode, mayReload: boolean): Promise<void> {
  const rightToLeft = readsRightToLeft(language);
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (mayReload && I18nManager.isRTL !== rightToLeft) await reloadAppAsync();
}

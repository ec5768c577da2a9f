import { LANGUAGE_CODES, type LanguageCode, type UnitSystem } from '../types';

/** Each language in its own name. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  ro: 'Română',
  cs: 'Čeština',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  fa: 'فارسی',
  ur: 'اردو',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  id: 'Bahasa Indonesia',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  zh: '简体中文',
  ja: '日本語',
  ko: '한국어',
};

export function readsRightToLeft(language: LanguageCode): boolean {
  return language === 'ar' || language === 'fa' || language === 'ur';
}

/** One of the phone's preferred locales. */
export interface PhoneLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** The first of the phone's languages that the app has. */
export function languageFor(locales: readonly PhoneLocale[]): LanguageCode {
  for (const { languageCode } of locales) {
    // Older Androids call Indonesian "in".
    const found = LANGUAGE_CODES.find((code) => code === (languageCode === 'in' ? 'id' : languageCode));
    if (found) return found;
  }
  return 'en';
}

export function unitsFor(locales: readonly PhoneLocale[]): UnitSystem {
  return ['US', 'PR', 'LR'].includes(locales[0]?.regionCode ?? '') ? 'imperial' : 'metric';
}

/** The tag that numbers and dates are formatted with. The region is the phone's, where it uses this language. */
export function localeFor(language: LanguageCode, locales: readonly PhoneLocale[]): string {
  const region = locales.find(({ languageCode }) => languageCode === language)?.regionCode;
  return region && language !== 'zh' ? `${language}-${region}` : language;
}

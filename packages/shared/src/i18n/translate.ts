import { createInstance } from 'i18next';
import type { LanguageCode } from '../types';
import { ENGLISH } from './english';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
type WithoutPlural<Key> = Key extends `${infer Base}_${PluralForm}` ? Base : Key;
type Messages = typeof ENGLISH;

/** `group.key`. A plural is named without its `_one` or `_other` ending, and takes a `count`. */
export type MessageKey = {
  [Group in keyof Messages]: `${Group}.${WithoutPlural<keyof Messages[Group] & string>}`;
}[keyof Messages];

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

/** Gives plain text: whoever puts it into HTML or SVG escapes it there. */
export async function loadTranslate(language: LanguageCode): Promise<Translate> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: ENGLISH } },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return (key, values) => i18n.t(key, { count: values?.count as number | undefined, replace: values });
}

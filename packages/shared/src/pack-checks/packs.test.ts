import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { LANGUAGE_CODES, type LanguageCode } from '../types';
import { packFaults, type Pack } from './pack-faults';

// Each name holds the language's code between spaces, so that `-t " de "` picks one language.
for (const [name, path] of [
  ['library', '../content/locales/'],
  ['interface', '../i18n/locales/'],
]) {
  const folder = new URL(path, import.meta.url);
  const read = (code: string): Pack => JSON.parse(readFileSync(new URL(`${code}.json`, folder), 'utf8'));
  const codes = readdirSync(folder).flatMap((file) => /^(.+)\.json$/.exec(file)?.[1] ?? []);

  it(`${name}: every file is named for one of the app's languages`, () => {
    expect(LANGUAGE_CODES).toEqual(expect.arrayContaining(codes));
  });

  if (!existsSync(new URL('en.json', folder))) continue;
  for (const code of codes.filter((each) => each !== 'en')) {
    it(`${name}: ${code} has no faults`, () => {
      const faults = packFaults(code as LanguageCode, read('en'), read(code));
      expect(faults.length, `\n${faults.join('\n')}\n`).toBe(0);
    });
  }
}

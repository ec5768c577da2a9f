import fc from 'fast-check';
import { expect, it } from 'vitest';
import { escapeMarkup, safeFileName } from '.';

it('keeps markup as text', () => {
  expect(escapeMarkup('<img src="x"> & 3\'\u0000')).toBe('&#60;img src=&#34;x&#34;&#62; &#38; 3&#39;');
});

it.each([
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Küche 1/2" — 一階', 'Küche 1 2 — 一階.pdf'],
  ['', '_.pdf'],
  ['NUL', '_NUL.pdf'],
])('names a file after %j', (title, expected) => {
  expect(safeFileName(title, 'pdf')).toBe(expected);
});

it('makes a short, plain name of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const name = safeFileName(title, 'png');
      expect(name).toMatch(/^[^./\\][^/\\]*\.png$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { everythingOn, fakePhone } from './fake-owner-data';
import { importArchive } from '.';

it('imports every record and file of an archive that the first release wrote', async () => {
  const bytes = readFileSync(new URL('fixtures/format-1.zip', import.meta.url));
  const phone = fakePhone();
  await importArchive(phone, { size: bytes.length, read: async () => bytes });

  const zip = await JSZip.loadAsync(bytes);
  const { records, files } = JSON.parse(await zip.file('records.json')!.async('string'));
  const written: Record<string, unknown> = {};
  for (const [kind, [record]] of Object.entries<{ id: string }[]>(records)) written[`${kind}/${record.id}`] = record;
  for (const { name } of files) written[`file/${name}`] = await zip.file(`files/${name}`)!.async('array');

  expect(Object.keys(records)).toHaveLength(13);
  expect(await everythingOn(phone)).toMatchObject(written);
});

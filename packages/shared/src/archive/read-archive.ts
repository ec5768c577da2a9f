import CRC32 from 'crc-32';
import type JSZip from 'jszip';
import * as v from 'valibot';
import { OWNED_KINDS } from '../records';
import {
  ARCHIVE_FORMAT,
  ArchiveRefusal,
  CONTENTS_ENTRY,
  contentsSchema,
  FILES_FOLDER,
  identitySchema,
  letScreenDraw,
  MANIFEST_ENTRY,
  manifestSchema,
  PREFERENCE_KINDS,
  type ArchiveContents,
  type ArchiveLimits,
  type EntrySeal,
  type KindedRecord,
  type RefusalReason,
  type ShowProgress,
} from './archive-format';

/** An archive whose every record and checksum has been checked. */
export interface CheckedArchive {
  entries: KindedRecord[];
  part: number;
  parts: number;
  files: { name: string; read(): Promise<Uint8Array> }[];
}

// jszip documents this method, but its types leave it out.
type ZipEntry = JSZip.JSZipObject & { internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array> };

const MAX_MANIFEST_BYTES = 65_536;

/** Unpacks an entry, giving up as soon as it passes `limit`, whatever size the zip claims for it. */
function unpack(entry: ZipEntry | undefined, limit: number, into?: Uint8Array): Promise<EntrySeal> {
  return new Promise((resolve, reject) => {
    const refuse = (): void => reject(new ArchiveRefusal('damaged'));
    if (!entry) return refuse();
    let size = 0;
    let crc = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk) => {
        if (size + chunk.length > limit) {
          stream.pause();
          return refuse();
        }
        into?.set(chunk, size);
        size += chunk.length;
        crc = CRC32.buf(chunk, crc);
      })
      .on('error', refuse)
      .on('end', () => resolve({ size, crc32: crc >>> 0 }))
      .resume();
  });
}

async function checkSeal(entry: ZipEntry | undefined, seal: EntrySeal, into?: Uint8Array): Promise<void> {
  const found = await unpack(entry, seal.size, into);
  if (found.size !== seal.size || found.crc32 !== seal.crc32) throw new ArchiveRefusal('damaged');
}

async function readSealed(entry: ZipEntry | undefined, seal: EntrySeal): Promise<Uint8Array> {
  const bytes = new Uint8Array(seal.size);
  await checkSeal(entry, seal, bytes);
  return bytes;
}

function parseJson<T>(schema: v.GenericSchema<unknown, T>, bytes: Uint8Array, otherwise: RefusalReason): T {
  try {
    return v.parse(schema, JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new ArchiveRefusal(otherwise);
  }
}

/** The zip's entries by their path from the manifest. A desktop may have put them in a folder, with either slash. */
async function openZip(bytes: Uint8Array): Promise<(path: string) => ZipEntry | undefined> {
  const { default: Zip } = await import('jszip');
  const zip = await Zip.loadAsync(bytes).catch(() => {
    const startsAsZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
    throw new ArchiveRefusal(startsAsZip ? 'damaged' : 'notArchive');
  });
  const entries = new Map(Object.values(zip.files).map((entry) => [`/${entry.name.replace(/\\/g, '/')}`, entry]));
  const manifests = [...entries.keys()].filter((path) => path.endsWith(`/${MANIFEST_ENTRY}`));
  if (manifests.length !== 1) throw new ArchiveRefusal(manifests.length === 0 ? 'notArchive' : 'several');
  const folder = manifests[0].slice(0, -MANIFEST_ENTRY.length);
  return (path) => entries.get(folder + path) as ZipEntry | undefined;
}

function parseRecords({ records }: ArchiveContents): KindedRecord[] {
  return Object.entries(records).flatMap(([name, values]) => {
    const kind = [...OWNED_KINDS, ...PREFERENCE_KINDS].find((known) => known.name === name);
    if (!kind) throw new ArchiveRefusal('newer');
    const parsed = v.safeParse(v.array(kind.schema), values, { abortEarly: true });
    if (!parsed.success || new Set(parsed.output.map(({ id }) => id)).size < values.length) {
      throw new ArchiveRefusal('damaged');
    }
    return parsed.output.map((record) => ({ kind, record }));
  });
}

export async function readArchive(
  bytes: Uint8Array,
  limits: ArchiveLimits,
  showProgress: ShowProgress,
): Promise<CheckedArchive> {
  const entryAt = await openZip(bytes);
  const buffer = new Uint8Array(MAX_MANIFEST_BYTES);
  const manifest = buffer.subarray(0, (await unpack(entryAt(MANIFEST_ENTRY), buffer.length, buffer)).size);
  if (parseJson(identitySchema, manifest, 'notArchive').format > ARCHIVE_FORMAT) throw new ArchiveRefusal('newer');

  const seal = parseJson(manifestSchema, manifest, 'damaged').contents;
  if (seal.size > limits.contentsBytes) throw new ArchiveRefusal('tooLarge');
  const contents = parseJson(contentsSchema, await readSealed(entryAt(CONTENTS_ENTRY), seal), 'damaged');
  const total = contents.files.reduce((sum, { size }) => sum + size, seal.size);
  if (total > limits.archiveBytes) throw new ArchiveRefusal('tooLarge');
  const entries = parseRecords(contents);

  let checked = seal.size;
  for (const file of contents.files) {
    await checkSeal(entryAt(FILES_FOLDER + file.name), file);
    showProgress((checked += file.size) / total);
    await letScreenDraw();
  }
  const files = contents.files.map((file) => ({
    name: file.name,
    read: () => readSealed(entryAt(FILES_FOLDER + file.name), file),
  }));
  return { entries, files, part: contents.part, parts: contents.parts };
}

import { putRecord } from '@jobsite/shared/records';
import { MEASUREMENTS, type MeasurementPicture, type SavedMeasurement } from '@jobsite/shared/types';
import { newId } from '../device/ids';
import { latestFirst } from './collection-store';
import { runtime } from './runtime';
import { tryWriting } from './saving';

export const LATEST_MEASURED = latestFirst<SavedMeasurement>(({ createdAt }) => createdAt);

export type NewMeasurement = Omit<SavedMeasurement, 'id' | 'createdAt' | 'updatedAt' | 'picture'>;

/** Resolves to the new record's id, or to null after telling the person why nothing was saved. */
export async function saveNewMeasurement(
  taken: NewMeasurement,
  picture?: Omit<MeasurementPicture, 'file'> & { jpeg: Uint8Array },
): Promise<string | null> {
  const { records, files } = runtime();
  const now = new Date().toISOString();
  const record: SavedMeasurement = { ...taken, id: newId(), createdAt: now, updatedAt: now };
  const file = `${record.id}.jpg`;
  const saved = await tryWriting(async () => {
    if (picture) {
      const { jpeg, ...geometry } = picture;
      await files.write(file, jpeg);
      record.picture = { ...geometry, file };
    }
    await records.commit([putRecord(MEASUREMENTS, record)]);
  });
  if (!saved && picture) await files.remove(file).catch(() => undefined);
  return saved ? record.id : null;
}

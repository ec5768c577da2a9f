import { putRecord, sweepFiles } from '@jobsite/shared/records';
import { PHONE_VALUES } from '@jobsite/shared/types';
import * as v from 'valibot';
import { keptSlot } from './kept-values';
import { runtime } from './runtime';

const QUIET_MS = 30_000;
const WEEK_MS = 7 * 24 * 3600_000;
const LAST_SWEEP = 'lastSweep';

/** Once a week, well after start-up, removes files that a killed app left without a record. */
export async function keepHouse(): Promise<void> {
  const stores = runtime();
  const lastSweep = await keptSlot(PHONE_VALUES, LAST_SWEEP, v.number()).read();
  if (lastSweep !== null && Math.abs(Date.now() - lastSweep) < WEEK_MS) return;
  const candidates = (await stores.files.list()).map(({ name }) => name);
  await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
  await sweepFiles(candidates, stores);
  await stores.small.commit([putRecord(PHONE_VALUES, { id: LAST_SWEEP, value: Date.now() })]);
}

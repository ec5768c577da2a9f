import { slotIn, sweepFiles } from '@jobsite/shared/records';
import { PHONE_VALUES } from '@jobsite/shared/types';
import * as v from 'valibot';
import { runtime } from './runtime';

const QUIET_MS = 30_000;
const WEEK_MS = 7 * 24 * 3600_000;

/** Once a week, well after start-up, removes files that a killed app left without a record. */
export async function keepHouse(): Promise<void> {
  const stores = runtime();
  const slot = slotIn(stores.small, PHONE_VALUES, 'lastSweep', v.number());
  const lastSweep = await slot.read();
  if (lastSweep !== null && Math.abs(Date.now() - lastSweep) < WEEK_MS) return;
  const candidates = (await stores.files.list()).map(({ name }) => name);
  await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
  await sweepFiles(candidates, stores);
  await slot.write(Date.now());
}

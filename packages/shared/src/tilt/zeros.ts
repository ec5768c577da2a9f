import * as v from 'valibot';
import type { RecordStore } from '../records';
import { phoneValue, type PhoneValue } from '../sensing';
import { finiteField, type UpVector } from '../types';
import type { TiltTool } from './readings';
import { STANCES, type Stance } from './stance';
import { sizeOf } from './vector';

/** Where up was when each stance was calibrated. */
export type Zeros = Partial<Record<Stance, UpVector>>;

const zerosSchema = v.record(
  v.picklist(STANCES),
  v.pipe(
    v.object({ x: finiteField, y: finiteField, z: finiteField }),
    v.check((up) => Math.abs(sizeOf(up) - 1) < 1e-6),
  ),
);

/**
 * Each tool has its own, so that zeroing the slope tool on a roof cannot bend the level.
 * The protractor's is the first line of one job, and is not kept.
 */
export function keptZeros(store: RecordStore, tool: TiltTool): PhoneValue<Zeros> {
  if (tool === 'protractor') return { read: async () => null, write: async () => undefined };
  return phoneValue(store, `zeros.${tool}`, zerosSchema);
}

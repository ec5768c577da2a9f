import { slotIn, type KeptSlot } from '@jobsite/shared/records';
import type { KeptValue, RecordKind } from '@jobsite/shared/types';
import type { GenericSchema } from 'valibot';
import { storeOf } from './runtime';
import { tryWriting } from './saving';

/** A slot whose writes tell the person if they fail. It can be made before the app has started. */
export function keptSlot<T>(
  kind: RecordKind<KeptValue>,
  id: string,
  schema: GenericSchema<unknown, T>,
): KeptSlot<T, boolean> {
  const slot = (): KeptSlot<T> => slotIn(storeOf(kind), kind, id, schema);
  return {
    read: () => slot().read(),
    write: (value) => tryWriting(() => slot().write(value)),
    clear: () => tryWriting(() => slot().clear()),
  };
}

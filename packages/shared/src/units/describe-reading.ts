import type { Translate } from '../i18n';
import { LARGEST_VALUE, type QuantityLimits, type RefusalCause } from './read-quantity';
import { showQuantity } from './show-quantity';
import type { UnitId } from './unit-table';

/** The sentence shown beside a refused field. */
export function describeRefusal(
  cause: RefusalCause,
  { min = 0, max = LARGEST_VALUE }: QuantityLimits,
  unit: UnitId,
  locale: string,
  t: Translate,
): string {
  return t(`typed.${cause}`, { limit: showQuantity(cause === 'tooSmall' ? min : max, unit, locale) });
}

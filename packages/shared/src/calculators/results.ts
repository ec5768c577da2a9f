import type { MessageKey } from '../i18n';
import type { DisplayFormat } from '../types';
import { showQuantity } from '../units';
import type { CalculatorDeclaration, CalculatorOutputs } from './declaration';

export interface ShownResult {
  name: string;
  label: MessageKey;
  main: boolean;
  /** The figure, then the same in other units. */
  texts: string[];
}

export function showResults(
  { results }: CalculatorDeclaration,
  outputs: CalculatorOutputs,
  { locale, units: system }: DisplayFormat,
): ShownResult[] {
  return results
    .filter(({ name }) => name in outputs)
    .map(({ name, label, units, main = false, digits }) => ({
      name,
      label,
      main,
      texts:
        typeof units === 'function'
          ? [units(outputs[name], locale)]
          : units[system].map((unit) => showQuantity(outputs[name], unit, locale, digits)),
    }));
}

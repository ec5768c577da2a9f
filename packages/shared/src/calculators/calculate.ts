import type { UnitSystem } from '../types';
import { limitBroken, toSi } from '../units';
import type {
  CalculatorDeclaration,
  CalculatorField,
  CalculatorInputs,
  CalculatorOutputs,
  Choices,
  FormulaRefusal,
} from './declaration';

export type CalculationOutcome =
  | { status: 'done'; inputs: CalculatorInputs; outputs: CalculatorOutputs }
  | { status: 'invalid'; field: string }
  | { status: 'refused'; cause: FormulaRefusal };

export function initialInputs({ fields }: CalculatorDeclaration, system: UnitSystem): CalculatorInputs {
  const inputs: CalculatorInputs = {};
  for (const field of fields) {
    const initial = field.initial?.[system];
    if (initial !== undefined)
      inputs[field.name] = field.kind === 'choice' ? initial : toSi(Number(initial), field.units[system]);
  }
  return inputs;
}

export function shownFields({ fields }: CalculatorDeclaration, choices: Choices): CalculatorField[] {
  return fields.filter(({ shownWhen }) => shownWhen?.(choices) ?? true);
}

/** Checks SI inputs against their fields, then applies the formula. A hidden field's input is ignored. */
export function calculate(calculator: CalculatorDeclaration, given: Partial<CalculatorInputs>): CalculationOutcome {
  const figures: Record<string, number> = {};
  const choices: Choices = {};
  for (const field of shownFields(calculator, given as Choices)) {
    const value = given[field.name];
    if (field.kind === 'choice') {
      const option = field.options.find((each) => each.value === value);
      if (!option) return { status: 'invalid', field: field.name };
      choices[field.name] = option.value;
    } else if (value !== undefined || !field.optional) {
      if (typeof value !== 'number' || limitBroken(value, field.limits))
        return { status: 'invalid', field: field.name };
      figures[field.name] = value;
    }
  }
  const outputs = calculator.formula(figures, choices);
  if (typeof outputs === 'string') return { status: 'refused', cause: outputs };
  if (Object.values(outputs).some((value) => limitBroken(value, {}))) return { status: 'refused', cause: 'absurd' };
  return { status: 'done', inputs: { ...figures, ...choices }, outputs };
}

import type { CalculatorForm } from '@jobsite/shared/calculators';
import type { CalculatorId, SavedCalculation } from '@jobsite/shared/types';
import { latestFirst } from './collection-store';
import { runtime } from './runtime';

export const LATEST_CALCULATED = latestFirst<SavedCalculation>(({ createdAt }) => createdAt);

let forms: Map<CalculatorId, CalculatorForm> | undefined;

/** What was last typed into each calculator since the app started, so that leaving one loses nothing. */
export function unfinishedForms(): Map<CalculatorId, CalculatorForm> {
  if (!forms) {
    forms = new Map();
    runtime().records.subscribe((event) => {
      if ('wiped' in event) forms?.clear();
    });
  }
  return forms;
}

import type { CalculatorRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const CALCULATOR_SCREENS: Partial<ScreenTable<keyof CalculatorRoutes>> = {};

import type { PlanRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const PLAN_SCREENS: Partial<ScreenTable<keyof PlanRoutes>> = {};

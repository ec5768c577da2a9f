import type { PlanRoutes } from '@jobsite/shared/types';
import PlanEditorScreen from '../screens/plans/PlanEditorScreen';
import PlanListScreen from '../screens/plans/PlanListScreen';
import type { ScreenTable } from './routes.types';

export const PLAN_SCREENS: ScreenTable<keyof PlanRoutes> = {
  Plans: () => PlanListScreen,
  PlanEditor: () => PlanEditorScreen,
};

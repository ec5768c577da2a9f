import type { MeasurementRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const MEASUREMENT_SCREENS: Partial<ScreenTable<keyof MeasurementRoutes>> = {};

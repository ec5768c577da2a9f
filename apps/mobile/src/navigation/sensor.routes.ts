import type { SensorRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const SENSOR_SCREENS: Partial<ScreenTable<keyof SensorRoutes>> = {};

import type { ArRoutes } from '@jobsite/shared/types';
import ArMeasureScreen from '../screens/measure/ArMeasureScreen';
import type { ScreenTable } from './routes.types';

export const AR_SCREENS: ScreenTable<keyof ArRoutes> = { ArMeasure: () => ArMeasureScreen };

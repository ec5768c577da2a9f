import type { MeasurementRoutes } from '@jobsite/shared/types';
import MeasurementDetailScreen from '../screens/measure/MeasurementDetailScreen';
import SavedMeasurementsScreen from '../screens/measure/SavedMeasurementsScreen';
import type { ScreenTable } from './routes.types';

export const MEASUREMENT_SCREENS: ScreenTable<keyof MeasurementRoutes> = {
  Measurements: () => SavedMeasurementsScreen,
  MeasurementDetail: () => MeasurementDetailScreen,
};

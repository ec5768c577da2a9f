import type { SensorRoutes } from '@jobsite/shared/types';
import FlashlightScreen from '../screens/measure/FlashlightScreen';
import LevelScreen from '../screens/measure/LevelScreen';
import NoiseScreen from '../screens/measure/NoiseScreen';
import PlumbScreen from '../screens/measure/PlumbScreen';
import ProtractorScreen from '../screens/measure/ProtractorScreen';
import SlopeScreen from '../screens/measure/SlopeScreen';
import type { ScreenTable } from './routes.types';

export const SENSOR_SCREENS: ScreenTable<keyof SensorRoutes> = {
  Level: () => LevelScreen,
  Plumb: () => PlumbScreen,
  Protractor: () => ProtractorScreen,
  Slope: () => SlopeScreen,
  Flashlight: () => FlashlightScreen,
  Noise: () => NoiseScreen,
};

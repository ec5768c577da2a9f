import type { ScreenName } from '@jobsite/shared/types';
import StartScreen from '../screens/home/StartScreen';
import ToolGroupScreen from '../screens/home/ToolGroupScreen';
import LanguageChoiceScreen from '../screens/settings/LanguageChoiceScreen';
import PinnedToolsScreen from '../screens/settings/PinnedToolsScreen';
import PreferencesScreen from '../screens/settings/PreferencesScreen';
import { AR_SCREENS } from './ar.routes';
import { CALCULATOR_SCREENS } from './calculator.routes';
import { LIBRARY_SCREENS } from './library.routes';
import { MEASUREMENT_SCREENS } from './measurement.routes';
import { PLAN_SCREENS } from './plan.routes';
import type { ScreenTable } from './routes.types';
import { SEARCH_SCREENS } from './search.routes';
import { SENSOR_SCREENS } from './sensor.routes';
import { SITE_RECORD_SCREENS } from './site-record.routes';

export const ALL_SCREENS: Partial<ScreenTable<ScreenName>> = {
  Home: () => StartScreen,
  ToolGroup: () => ToolGroupScreen,
  Settings: () => PreferencesScreen,
  LanguageChoice: () => LanguageChoiceScreen,
  PinnedTools: () => PinnedToolsScreen,
  ...AR_SCREENS,
  ...MEASUREMENT_SCREENS,
  ...SENSOR_SCREENS,
  ...SEARCH_SCREENS,
  ...LIBRARY_SCREENS,
  ...CALCULATOR_SCREENS,
  ...PLAN_SCREENS,
  ...SITE_RECORD_SCREENS,
};

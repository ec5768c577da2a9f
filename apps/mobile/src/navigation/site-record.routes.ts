import type { SiteRecordRoutes } from '@jobsite/shared/types';
import CheckRunScreen from '../screens/safety/CheckRunScreen';
import CheckTemplateFormScreen from '../screens/safety/CheckTemplateFormScreen';
import CheckTemplateScreen from '../screens/safety/CheckTemplateScreen';
import PreStartChecksScreen from '../screens/safety/PreStartChecksScreen';
import ReportFormScreen from '../screens/safety/ReportFormScreen';
import SiteReportsScreen from '../screens/safety/SiteReportsScreen';
import type { ScreenTable } from './routes.types';

export const SITE_RECORD_SCREENS: ScreenTable<keyof SiteRecordRoutes> = {
  Checklists: () => PreStartChecksScreen,
  CheckTemplate: () => CheckTemplateScreen,
  CheckTemplateForm: () => CheckTemplateFormScreen,
  CheckRun: () => CheckRunScreen,
  Reports: () => SiteReportsScreen,
  ReportForm: () => ReportFormScreen,
};

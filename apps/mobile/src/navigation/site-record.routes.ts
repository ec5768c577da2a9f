import type { SiteRecordRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const SITE_RECORD_SCREENS: Partial<ScreenTable<keyof SiteRecordRoutes>> = {};

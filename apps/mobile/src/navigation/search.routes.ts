import type { SearchRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const SEARCH_SCREENS: Partial<ScreenTable<keyof SearchRoutes>> = {};

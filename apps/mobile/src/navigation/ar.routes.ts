import type { ArRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const AR_SCREENS: Partial<ScreenTable<keyof ArRoutes>> = {};

import type { LibraryRoutes } from '@jobsite/shared/types';
import type { ScreenTable } from './routes.types';

// Fill in as `Name: () => NameScreen`, and drop the Partial.
export const LIBRARY_SCREENS: Partial<ScreenTable<keyof LibraryRoutes>> = {};

import type { SearchRoutes } from '@jobsite/shared/types';
import FinderScreen from '../screens/search/FinderScreen';
import type { ScreenTable } from './routes.types';

export const SEARCH_SCREENS: ScreenTable<keyof SearchRoutes> = { Search: () => FinderScreen };

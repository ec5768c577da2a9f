import type { ScreenName } from '@jobsite/shared/types';
import type { ComponentType } from 'react';
import type { RouteProps } from '../stores/router';

/** A function for each screen, so that its modules load when it is first opened. */
export type ScreenTable<Names extends ScreenName> = { [Name in Names]: () => ComponentType<RouteProps<Name>> };

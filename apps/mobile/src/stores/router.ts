import { KIT_TOOLS } from '@jobsite/shared/tools';
import type { Destination, ScreenParams } from '@jobsite/shared/types';
import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { noteOpened } from './history-store';

/** The props of the screen with this name. */
export interface RouteProps<Name extends keyof ScreenParams> {
  route: { params: ScreenParams[Name] };
}

export const router = createNavigationContainerRef<Record<string, object | undefined>>();

const TABS: readonly string[] = ['Home', 'Search', 'Settings'];

function isSame(screen: string | undefined, params: object | undefined, destination: Destination): boolean {
  return screen === destination.screen && JSON.stringify(params ?? {}) === JSON.stringify(destination.params ?? {});
}

/** Opens a screen on top of this one, or in its place. Opening a tool feeds Recent. */
export function goTo(destination: Destination, how: 'push' | 'replace' = 'push'): void {
  const { screen, params } = destination;
  if (TABS.includes(screen)) return router.dispatch(CommonActions.navigate('Tabs', { screen }, { pop: true }));
  const current = router.getCurrentRoute();
  // A gloved tap often lands twice.
  if (isSame(current?.name, current?.params, destination)) return;
  router.dispatch(StackActions[how](screen, params));
  const tool = KIT_TOOLS.find((each) => isSame(screen, params, each.destination));
  if (tool) void noteOpened({ kind: 'tool', refId: tool.id, label: '' });
}

export function stepBack(): void {
  if (router.canGoBack()) router.goBack();
}

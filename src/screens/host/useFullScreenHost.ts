import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import type { Dialogs, Size, ToolHeader, ToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';
import { isToolId } from '../../tools/toolRegistry';
import { getHref } from './appRoutes';

/** Whether `params` of a router entry are those of the first screen of `toolId`. */
function isToolRootEntry(params: object | undefined, toolId: string): boolean {
  const entries = Object.entries(params ?? {}).filter(
    ([name, value]) => value !== undefined && !name.startsWith('__'),
  );
  return entries.length === 1 && entries[0]?.[1] === toolId;
}

export function useFullScreenHost(
  dialogs: Dialogs,
  contentSize: Size,
  setHeader: (header: ToolHeader) => void,
): ToolHost {
  const { browser, isAppActive } = useServices();
  const navigation = useNavigation();
  const { toolId } = useLocalSearchParams();
  const isFocused = useIsFocused();
  const isVisible = useSyncExternalStore(isAppActive.subscribe, isAppActive.get) && isFocused;

  const actions = useMemo<Omit<ToolHost, 'density' | 'contentSize' | 'isVisible'>>(
    () => ({
      ...dialogs,
      setHeader,
      // A screen that is leaving still receives the second tap of a double tap, and must ignore it.
      navigateBack() {
        if (!navigation.isFocused()) return;
        if (router.canGoBack()) router.back();
        else router.replace('/');
      },
      navigateToTool(route, mode = 'push') {
        if (navigation.isFocused()) router[mode](getHref(route));
      },
      navigateToToolRoot() {
        if (!isToolId(toolId)) return;
        const routes = navigation.getState()?.routes ?? [];
        const rootIndex = routes.findLastIndex(({ params }) => isToolRootEntry(params, toolId));
        if (rootIndex < 0) router.replace(getHref({ toolId }));
        else if (rootIndex < routes.length - 1) router.dismiss(routes.length - 1 - rootIndex);
      },
      openUrl(url) {
        browser
          .openUrl(url)
          .catch(() => dialogs.showToast({ message: 'No browser could open the page.' }));
      },
      openApp(destination) {
        if (navigation.isFocused()) router.push(getHref(destination));
      },
      // The Activity always has key focus.
      setKeyboardFocus: () => undefined,
    }),
    [dialogs, setHeader, toolId, navigation, browser],
  );

  return useMemo(
    () => ({ ...actions, density: 'regular', contentSize, isVisible }),
    [actions, contentSize, isVisible],
  );
}

import type { Dialogs, ToolHost } from '../host/ToolHost';
import type { Runtime } from '../services/runtime';
import { findWindow, getOverlayStore } from './overlayStore';
import { openAppFromWindow, switchWindowTool } from './windowActions';
import { getStack, popRoute, popToToolRoot, pushRoute } from './windowNavigation';

/** Focus that moves between two fields must not close the keyboard in between. */
const FOCUS_RELEASE_DELAY_MS = 100;

type WindowHostActions = Omit<ToolHost, 'density' | 'contentSize' | 'isVisible' | 'setHeader'>;

/** The functions of a window's `ToolHost`, which keep their identity for the window's life. */
export function createWindowHostActions(
  runtime: Runtime,
  windowId: string,
  dialogs: Dialogs,
): WindowHostActions {
  const { overlay } = runtime.services;
  let focusReleaseTimer: ReturnType<typeof setTimeout> | undefined;

  const navigateToTool: ToolHost['navigateToTool'] = (route, mode) => {
    const floatingWindow = findWindow(runtime, windowId);
    if (floatingWindow?.toolId && !floatingWindow.isSwitcherOpen) {
      pushRoute(runtime, floatingWindow.toolId, route, mode);
    } else {
      switchWindowTool(runtime, windowId, route);
    }
  };

  return {
    ...dialogs,
    navigateToTool,
    navigateBack() {
      const toolId = findWindow(runtime, windowId)?.toolId;
      if (toolId) popRoute(runtime, toolId);
    },
    navigateToToolRoot() {
      const toolId = findWindow(runtime, windowId)?.toolId;
      if (!toolId) return;
      const frontEntry = getStack(getOverlayStore(runtime).getState().stacks, toolId).at(-1);
      popToToolRoot(runtime, toolId, frontEntry?.route.toolId ?? toolId);
    },
    openUrl: (url) => navigateToTool({ toolId: 'wiki', params: { url } }),
    openApp: (destination) => openAppFromWindow(runtime, windowId, destination),
    setKeyboardFocus(isFocused) {
      clearTimeout(focusReleaseTimer);
      if (isFocused) {
        void overlay.setWindowFocusable(windowId, true);
      } else {
        focusReleaseTimer = setTimeout(
          () => void overlay.setWindowFocusable(windowId, false),
          FOCUS_RELEASE_DELAY_MS,
        );
      }
    },
  };
}

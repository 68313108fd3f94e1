import { useToolHost } from '../host/ToolHost';
import { useRuntime, useServices } from '../services/runtime';
import { FREE_WINDOW_LIMIT, openWindows } from './openWindows';
import { getOverlayStore, type WindowRequest } from './overlayStore';

export const WINDOW_LIMIT_MESSAGE = `Free version allows ${FREE_WINDOW_LIMIT} floating windows`;
export const PERMISSION_TITLE = 'Allow floating windows';
export const PERMISSION_EXPLANATION = [
  'To float a tool over your game, Runeside needs “Display over other apps”.',
  'On the next page, choose Runeside, switch it on and come back.',
  'Runeside can’t see or control the game.',
].join('\n\n');

export function useIsOverlaySupported(): boolean {
  return useServices().overlay.getPermissionStatus() !== 'unsupported';
}

/** Returns a function that calls `openWindows` and explains a refusal in the current host. */
export function useOpenWindows(): (request: WindowRequest) => Promise<void> {
  const runtime = useRuntime();
  const { requestConfirmation, showToast, openApp } = useToolHost();

  async function explainPermission(request: WindowRequest): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: PERMISSION_TITLE,
      message: PERMISSION_EXPLANATION,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (!isConfirmed) return;
    getOverlayStore(runtime).setState({ pendingRequest: request });
    await runtime.services.overlay.openPermissionSettings();
  }

  async function explainLimit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: WINDOW_LIMIT_MESSAGE,
      message: 'Close a window, or tap a window’s title to change its tool. Pro removes the limit.',
      confirmLabel: 'Upgrade',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) openApp('upgrade');
  }

  return async function openOrExplain(request) {
    const result = await openWindows(runtime, request);
    if (result === 'permissionRequired') await explainPermission(request);
    if (result === 'limitReached') await explainLimit();
    if (result === 'failed')
      showToast({ message: 'Android didn’t let the window open. Try again.' });
  };
}

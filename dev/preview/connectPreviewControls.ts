import type { PreviewServices } from './createPreviewServices';
import { getElement } from './previewElements';

const OFFLINE_KEY = 'preview:offline';
const PERMISSION_KEY = 'preview:overlay-permission';

export function setDisplaySize({ overlay }: PreviewServices, width: number, height: number): void {
  Object.assign(getElement('phone').style, { width: `${width}px`, height: `${height}px` });
  overlay.setDisplaySize(width, height);
}

/** Connects the buttons around the phone frame. Airplane mode and the permission survive a reload. */
export function connectPreviewControls(services: PreviewServices): void {
  const { overlay, isOnline, isAppActive } = services;

  function renderControls(): void {
    const { notification, isPermissionPageOpen, permissionStatus } = overlay.store.getState();
    localStorage.setItem(OFFLINE_KEY, String(!isOnline.get()));
    localStorage.setItem(PERMISSION_KEY, permissionStatus);
    getElement('root').hidden = !isAppActive.get();
    getElement('permission-page').hidden = !isPermissionPageOpen;
    getElement('notification').hidden = notification === null;
    getElement('notification-title').textContent = notification?.title ?? '';
    getElement('notification-stop').textContent = notification?.stopAction ?? '';
    getElement('toggle-app').textContent = isAppActive.get()
      ? 'Go to the game'
      : 'Return to the app';
    getElement('toggle-network').textContent = isOnline.get() ? 'Go offline' : 'Go online';
  }

  const clickHandlers: Record<string, () => void> = {
    'toggle-app': () => isAppActive.set(!isAppActive.get()),
    'toggle-network': () => isOnline.set(!isOnline.get()),
    'notification-stop': () => overlay.stop('notificationAction'),
    'revoke-permission': () => overlay.stop('permissionRevoked'),
    'grant-permission': () => overlay.closePermissionPage(true),
    'deny-permission': () => overlay.closePermissionPage(false),
    rotate() {
      const { width, height } = overlay.store.getState().displayArea;
      setDisplaySize(services, height, width);
    },
  };
  for (const [id, handleClick] of Object.entries(clickHandlers))
    getElement(id).addEventListener('click', handleClick);

  isOnline.set(localStorage.getItem(OFFLINE_KEY) !== 'true');
  overlay.store.setState({
    permissionStatus: localStorage.getItem(PERMISSION_KEY) === 'granted' ? 'granted' : 'denied',
  });
  for (const source of [overlay.store, isOnline, isAppActive]) source.subscribe(renderControls);
  renderControls();
}

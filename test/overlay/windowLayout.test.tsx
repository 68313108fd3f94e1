import { openWindows } from '../../src/overlay/openWindows';
import { closeWindow, setWindowCollapsed, stopOverlay } from '../../src/overlay/windowActions';
import { startRuntime } from '../../src/startRuntime';
import { createTestServices } from '../support/createTestRuntime';

const DRAGGED_BOUNDS = { x: 20, y: 500, width: 360, height: 300 };

async function openCalculator(services = createTestServices()) {
  const runtime = startRuntime(services);
  await openWindows(runtime, { toolId: 'calculator' });
  const { overlay } = services;
  const getSpec = () => overlay.store.getState().windows[0];
  const dragTo = (bounds) =>
    overlay.emit('onWindowBoundsChanged', { ...getSpec(), ...bounds, windowId: getSpec().id });
  return { runtime, services, overlay, getSpec, dragTo };
}

test.each(['notificationAction', 'permissionRevoked'])(
  'positions are restored after a stop by %s',
  async (reason) => {
    const { runtime, overlay, getSpec, dragTo } = await openCalculator();
    dragTo(DRAGGED_BOUNDS);
    overlay.stop(reason);
    overlay.closePermissionPage(true);

    await openWindows(runtime, 'restore');

    expect(getSpec()).toMatchObject(DRAGGED_BOUNDS);
  },
);

test('the layout survives a restart of the process', async () => {
  const { services, dragTo } = await openCalculator();
  dragTo(DRAGGED_BOUNDS);
  const restartedServices = createTestServices({ userStorage: services.userStorage });

  await openWindows(startRuntime(restartedServices), 'restore');

  expect(restartedServices.overlay.store.getState().windows).toMatchObject([DRAGGED_BOUNDS]);
});

test('a restored window gets a new id', async () => {
  const { runtime, getSpec } = await openCalculator();
  const firstId = getSpec().id;
  stopOverlay(runtime);

  await openWindows(runtime, 'restore');

  expect(getSpec().id).not.toBe(firstId);
});

test('a closed tool reopens where it was', async () => {
  const { runtime, getSpec, dragTo } = await openCalculator();
  dragTo(DRAGGED_BOUNDS);
  closeWindow(runtime, getSpec().id);

  await openWindows(runtime, { toolId: 'calculator' });

  expect(getSpec()).toMatchObject(DRAGGED_BOUNDS);
});

test('each orientation keeps its own position', async () => {
  const { overlay, getSpec, dragTo } = await openCalculator();
  dragTo(DRAGGED_BOUNDS);
  overlay.setDisplaySize(860, 412);
  dragTo({ x: 400, y: 10 });

  overlay.setDisplaySize(412, 860);

  expect(getSpec()).toMatchObject(DRAGGED_BOUNDS);
});

test('a dragged bubble snaps to the nearer edge', async () => {
  const { runtime, getSpec, dragTo } = await openCalculator();
  setWindowCollapsed(runtime, getSpec().id, true);

  dragTo({ x: 250, y: 700 });

  expect(getSpec()).toMatchObject({ x: 412 - 48, y: 700 });
});

test('a bubble docked right stays on screen when rotated, and returns to its position', async () => {
  const { runtime, overlay, getSpec, dragTo } = await openCalculator();
  setWindowCollapsed(runtime, getSpec().id, true);
  dragTo({ x: 400, y: 700 });

  overlay.setDisplaySize(860, 412);
  expect(getSpec().y + getSpec().height).toBeLessThanOrEqual(412);

  overlay.setDisplaySize(412, 860);
  expect(getSpec()).toMatchObject({ x: 412 - 48, y: 700 });
});

test('a bubble without a countdown is idle', async () => {
  const { runtime, getSpec } = await openCalculator();

  setWindowCollapsed(runtime, getSpec().id, true);

  expect(getSpec().isIdle).toBe(true);
});

test('opening a tool that has a bubble expands that window', async () => {
  const { runtime, overlay, getSpec } = await openCalculator();
  setWindowCollapsed(runtime, getSpec().id, true);

  await openWindows(runtime, { toolId: 'calculator' });

  expect(overlay.store.getState().windows).toMatchObject([{ width: 320 }]);
});

test('a further window opens with the game in front', async () => {
  const { runtime, services } = await openCalculator();
  services.isAppActive.set(false);

  expect(await openWindows(runtime, { toolId: 'notepad' })).toBe('opened');
});

test('a native refusal keeps the saved layout', async () => {
  const { runtime, services, getSpec, dragTo } = await openCalculator();
  dragTo(DRAGGED_BOUNDS);
  stopOverlay(runtime);
  services.isAppActive.set(false);
  expect(await openWindows(runtime, { toolId: 'notepad' })).toBe('failed');

  services.isAppActive.set(true);
  await openWindows(runtime, 'restore');

  expect(getSpec()).toMatchObject(DRAGGED_BOUNDS);
});

test('the notification permission is requested before the first window', async () => {
  const services = createTestServices();
  services.system.notificationPermission = 'undetermined';

  await openCalculator(services);

  expect(services.system.notificationPermission).toBe('granted');
});

function listBubblePositions({ overlay }) {
  return overlay.store.getState().windows.map(({ x, y }) => ({ x, y }));
}

async function openBubble(runtime, toolId) {
  await openWindows(runtime, { toolId });
  setWindowCollapsed(runtime, runtime.services.overlay.store.getState().windows.at(-1).id, true);
}

test('the bubble of a reopened tool does not cover the bubble that took its slot', async () => {
  const { runtime, services, getSpec, dragTo } = await openCalculator();
  dragTo(DRAGGED_BOUNDS);
  closeWindow(runtime, getSpec().id);

  await openBubble(runtime, 'notepad');
  await openBubble(runtime, 'calculator');

  expect(listBubblePositions(services)).toEqual([
    { x: 0, y: 215 },
    { x: 0, y: 271 },
  ]);
});

test('bubbles that fill one edge continue on the other', async () => {
  const services = createTestServices();
  services.overlay.setDisplaySize(800, 120);
  const runtime = startRuntime(services);

  for (const toolId of ['calculator', 'notepad', 'todo']) await openBubble(runtime, toolId);

  expect(listBubblePositions(services).map(({ x }) => x)).toEqual([0, 0, 752]);
});

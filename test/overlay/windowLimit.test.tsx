import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { proStatusDocument } from '../../src/features/entitlement/proStatus';
import { updateDocument } from '../../src/features/storage/document';
import { openWindows } from '../../src/overlay/openWindows';
import { getOverlayStore } from '../../src/overlay/overlayStore';
import { stopOverlay } from '../../src/overlay/windowActions';
import { startRuntime } from '../../src/startRuntime';
import { createTestServices } from '../support/createTestRuntime';
import { renderApp } from '../support/renderApp';
import { renderWindow } from '../support/renderWindow';

const LIMIT_MESSAGE = 'Free version allows 3 floating windows';

async function openTools(runtime, toolIds) {
  for (const toolId of toolIds) await openWindows(runtime, { toolId });
}

function setPro(runtime, isPro) {
  updateDocument(runtime, proStatusDocument, { isPro });
}

function getWindowCount(services) {
  return services.overlay.store.getState().windows.length;
}

async function openCalculatorFromHome() {
  await fireEvent(await screen.findByRole('button', { name: 'Calculator' }), 'longPress');
  await fireEvent.press(await screen.findByText('Open as floating window'));
}

async function startWithFourProWindows() {
  const services = createTestServices();
  const runtime = startRuntime(services);
  setPro(runtime, true);
  await openTools(runtime, ['xp', 'combat', 'notepad', 'todo']);
  return { runtime, services };
}

test('acceptance 2: a fourth window is refused for a free user, with an Upgrade button', async () => {
  const { runtime, services } = await renderApp();
  await act(() => openTools(runtime, ['xp', 'combat', 'notepad']));

  await openCalculatorFromHome();

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(getWindowCount(services)).toBe(3);
});

test('acceptance 3: a fourth window opens for a Pro user', async () => {
  const { runtime, services } = await renderApp('/', {
    arrange: (runtime) => setPro(runtime, true),
  });
  await act(() => openTools(runtime, ['xp', 'combat', 'notepad']));

  await openCalculatorFromHome();

  expect(await screen.findByRole('button', { name: 'Calculator, switch tool' })).toBeOnTheScreen();
  expect(getWindowCount(services)).toBe(4);
});

test('Upgrade in the switcher at the limit opens the app on the Upgrade screen', async () => {
  const { runtime, services } = await renderWindow({ toolId: 'calculator' });
  await act(() => openTools(runtime, ['xp', 'combat']));
  await act(async () => services.isAppActive.set(false));

  await fireEvent.press(await screen.findByRole('button', { name: 'Calculator, switch tool' }));
  await fireEvent.press(screen.getByText('New window'));
  await fireEvent.press(screen.getByRole('button', { name: 'Notepad' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Upgrade' }));

  expect(getOverlayStore(runtime).getState().pendingDestination).toBe('upgrade');
  expect(services.isAppActive.get()).toBe(true);
});

test('after a refund, open windows stay and a new one is refused', async () => {
  const { runtime, services } = await startWithFourProWindows();
  setPro(runtime, false);

  expect(await openWindows(runtime, { toolId: 'calculator' })).toBe('limitReached');
  expect(getWindowCount(services)).toBe(4);
});

test('after a refund, restoring a larger layout opens three windows', async () => {
  const { runtime, services } = await startWithFourProWindows();
  stopOverlay(runtime);
  setPro(runtime, false);

  expect(await openWindows(runtime, 'restore')).toBe('limitReached');
  expect(getWindowCount(services)).toBe(3);
});

test('concurrent requests cannot exceed the limit', async () => {
  const services = createTestServices();
  const runtime = startRuntime(services);

  await Promise.all(
    ['xp', 'combat', 'notepad', 'todo', 'timers'].map((toolId) => openWindows(runtime, { toolId })),
  );

  expect(getWindowCount(services)).toBe(3);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { openWindows } from '../../src/overlay/openWindows';
import { createTestServices } from '../support/createTestRuntime';
import { renderApp } from '../support/renderApp';
import { renderWindow } from '../support/renderWindow';

function createServicesWithPermission(permissionStatus) {
  const services = createTestServices();
  services.overlay.store.setState({ permissionStatus });
  return services;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function requestCalculatorWindowWithoutPermission() {
  const { services } = await renderApp('/', { services: createServicesWithPermission('denied') });
  await fireEvent(await screen.findByRole('button', { name: 'Calculator' }), 'longPress');
  await pressButton('Open as floating window');
  expect(await screen.findByText('Allow floating windows')).toBeOnTheScreen();
  await pressButton('Open settings');
  return services.overlay;
}

test('acceptance 1: after the explanation and the grant, Calculator floats with the notification', async () => {
  const overlay = await requestCalculatorWindowWithoutPermission();

  await act(async () => overlay.closePermissionPage(true));

  expect(await screen.findByRole('button', { name: 'Calculator, switch tool' })).toBeOnTheScreen();
  expect(overlay.store.getState().notification).toMatchObject({ stopAction: 'Stop overlay' });
});

test('returning without the grant opens no window', async () => {
  const overlay = await requestCalculatorWindowWithoutPermission();

  await act(async () => overlay.closePermissionPage(false));

  expect(overlay.store.getState().windows).toEqual([]);
});

test('acceptance 4: the notification stays until the last window closes', async () => {
  const { runtime, services } = await renderWindow({ toolId: 'calculator' });
  await act(() => openWindows(runtime, { toolId: 'notepad' }));

  await fireEvent.press((await screen.findAllByRole('button', { name: 'Close' }))[0]);
  expect(services.overlay.store.getState().notification).not.toBeNull();

  await pressButton('Close');
  expect(services.overlay.store.getState().notification).toBeNull();
});

test('the toggle opens one window on the switcher when no layout is saved', async () => {
  await renderApp();

  await fireEvent.press(await screen.findByRole('switch', { name: 'Overlay' }));

  expect(await screen.findByText('Choose a tool')).toBeOnTheScreen();
});

test('the toggle stops a running overlay', async () => {
  const { runtime, services } = await renderApp();
  await act(() => openWindows(runtime, { toolId: 'calculator' }));

  await fireEvent.press(await screen.findByRole('switch', { name: 'Overlay' }));

  expect(services.overlay.store.getState().windows).toEqual([]);
});

test('the overlay actions are hidden where the overlay is unsupported', async () => {
  await renderApp('/', { services: createServicesWithPermission('unsupported') });
  await screen.findByText('Runeside');
  expect(screen.queryByRole('switch', { name: 'Overlay' })).toBeNull();

  await pressButton('Calculator');

  await screen.findByRole('button', { name: 'Equals' });
  expect(screen.queryByRole('button', { name: 'Open as floating window' })).toBeNull();
});

test('Overlay control lists an open window with its position', async () => {
  const { runtime } = await renderApp('/overlay');

  await act(() => openWindows(runtime, { toolId: 'calculator' }));

  expect(await screen.findByText('At 56, 215 · 320 × 248')).toBeOnTheScreen();
});

test('Overlay control explains a missing permission', async () => {
  const { services } = await renderApp('/overlay', {
    services: createServicesWithPermission('denied'),
  });

  await pressButton('Open settings');

  expect(services.overlay.store.getState().isPermissionPageOpen).toBe(true);
});

test('the header floats the first screen of a tool instead of the last screen of its window', async () => {
  const { runtime } = await renderApp('/tools/fairy-rings');
  await act(() => openWindows(runtime, { toolId: 'fairy-rings', params: { code: 'AJP' } }));
  await screen.findByRole('button', { name: 'Show on map' });

  await pressButton('Open as floating window');

  expect(screen.queryByRole('button', { name: 'Show on map' })).toBeNull();
});

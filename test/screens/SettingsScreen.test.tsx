import { fireEvent, screen } from '@testing-library/react-native';
import { settingsDocument } from '../../src/features/settings/settings';
import { readDocument, updateDocument } from '../../src/features/storage/document';
import { renderApp } from '../support/renderApp';

async function adjustOpacity(actionName) {
  await fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('changes the overlay opacity', async () => {
  const { runtime } = await renderApp('/settings');
  await adjustOpacity('decrement');
  expect(readDocument(runtime, settingsDocument).overlayOpacity).toBe(85);
});

test('keeps the overlay opacity at 30% or more', async () => {
  await renderApp('/settings', {
    arrange: (runtime) => updateDocument(runtime, settingsDocument, { overlayOpacity: 30 }),
  });
  await adjustOpacity('decrement');
  expect(screen.getByText('30%')).toBeOnTheScreen();
});

test('switches the notification sound off', async () => {
  const { runtime } = await renderApp('/settings');
  await fireEvent.press(await screen.findByRole('switch', { name: /Notification sound/ }));
  expect(readDocument(runtime, settingsDocument).timerSound).toBe(false);
});

test('the theme overrides the system', async () => {
  await renderApp('/settings');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Dark' }));
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F4EBD9' });
});

test('opens the system settings of the app', async () => {
  const { services } = await renderApp('/settings');
  await fireEvent.press(await screen.findByText('Open system app settings'));
  expect(services.system.appSettingsOpenCount).toBe(1);
});

test('shows the disclaimer beside the Jagex notice', async () => {
  await renderApp('/settings');
  expect(await screen.findByText(/unofficial app/)).toBeOnTheScreen();
  expect(screen.getByText(/not endorsed by or affiliated with Jagex/)).toBeOnTheScreen();
});

import '../../support/setNavigatorProduct';
import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';

test('a tap on a notification leaves another tool for Timers', async () => {
  const { services } = await renderApp('/tools/notepad');

  await act(async () => services.timerNotifications.pressBody('finished-run'));

  expect(await screen.findByText('No timers yet')).toBeOnTheScreen();
});

test('a tap that precedes the first render opens Timers', async () => {
  const services = createTestServices();
  const arrange = () => services.timerNotifications.pressBody('finished-run');

  await renderApp('/', { services, arrange });

  expect(await screen.findByText('No timers yet')).toBeOnTheScreen();
});

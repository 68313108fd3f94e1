import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { openWindows } from '../../../src/overlay/openWindows';

test('"Open in app" keeps the keys pressed after a route supplied the sum', async () => {
  const { runtime } = await renderApp();
  await act(() => openWindows(runtime, { toolId: 'calculator', params: { expression: '6×7' } }));
  await fireEvent.press(await screen.findByRole('button', { name: '0' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Open in app' }));

  expect(await screen.findByTestId('calculator-result')).toHaveTextContent('420');
});

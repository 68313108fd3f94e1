import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/pressControls';
import { renderWindow } from '../../support/renderWindow';
import { openWindows } from '../../../src/overlay/openWindows';

test('"Open in app" keeps the keys pressed after a route supplied the sum', async () => {
  const { runtime } = await renderApp();
  await act(() => openWindows(runtime, { toolId: 'calculator', params: { expression: '6×7' } }));
  await fireEvent.press(await screen.findByRole('button', { name: '0' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Open in app' }));

  expect(await screen.findByTestId('calculator-result')).toHaveTextContent('420');
});

test('floating the calculator keeps the keys pressed after a route supplied the sum', async () => {
  await renderApp('/tools/calculator?expression=6*7');
  await pressControl('button', '0');

  await pressControl('button', 'Open as floating window');
  await screen.findByRole('button', { name: 'Collapse' });

  for (const result of screen.getAllByTestId('calculator-result'))
    expect(result).toHaveTextContent('420');
});

test('a second request for the same sum replaces the pressed keys', async () => {
  const createRoute = () => ({ toolId: 'calculator', params: { expression: '6×7' } });
  const { runtime } = await renderWindow(createRoute());
  await pressControl('button', '0');

  await act(() => openWindows(runtime, createRoute()));

  expect(screen.getByTestId('calculator-result')).toHaveTextContent('42');
});

test.each([
  ['2M', '2,000,001'],
  ['6*7=', '43'],
  ['1,000 x 2 ', '2,001'],
])('the keypad continues the searched sum "%s"', async (expression, expectedResult) => {
  await renderWindow({ toolId: 'calculator', params: { expression } });

  for (const name of ['Plus', '1']) await pressControl('button', name);

  expect(screen.getByTestId('calculator-result')).toHaveTextContent(expectedResult);
});

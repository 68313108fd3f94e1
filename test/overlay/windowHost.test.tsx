import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { act } from 'react';
import { openWindows } from '../../src/overlay/openWindows';
import { getTool, TOOLS } from '../../src/tools/toolRegistry';
import { renderApp } from '../support/renderApp';
import { renderWindow } from '../support/renderWindow';

const ERROR_TITLE = 'Something went wrong here';

async function pressButtons(...names) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderCalculatorShowing42() {
  const result = await renderWindow({ toolId: 'calculator' });
  await pressButtons('6', 'Times', '7');
  return result;
}

afterEach(() => jest.restoreAllMocks());

test.each(TOOLS.map(({ id }) => id))(
  '%s renders in a window of minimum size, with no router',
  async (toolId) => {
    const { services } = await renderWindow({ toolId });
    const [{ id, x, y, minWidth, minHeight }] = services.overlay.store.getState().windows;

    await act(async () =>
      services.overlay.emit('onWindowBoundsChanged', {
        windowId: id,
        x,
        y,
        width: minWidth,
        height: minHeight,
      }),
    );

    expect(await screen.findByRole('button', { name: /switch tool/ })).toBeOnTheScreen();
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  },
);

test('a tool keeps its state across a collapse', async () => {
  await renderCalculatorShowing42();

  await pressButtons('Collapse', 'Expand Calculator');

  expect(screen.getByTestId('calculator-result')).toHaveTextContent('42');
});

test('a tool keeps its state across a switch to another tool', async () => {
  await renderCalculatorShowing42();

  await pressButtons(/switch tool/, 'Notepad', /switch tool/, 'Calculator');

  expect(screen.getByTestId('calculator-result')).toHaveTextContent('42');
});

test('"Open in app" shows the tool on the full screen with its state', async () => {
  const { runtime } = await renderApp();
  await act(() => openWindows(runtime, { toolId: 'calculator' }));

  await pressButtons('6', 'Times', '7', 'Open in app');

  expect(await screen.findByRole('heading', { name: 'Calculator' })).toBeOnTheScreen();
  expect(screen.getByTestId('calculator-result')).toHaveTextContent('42');
});

test('a window takes key input only while a field has focus', async () => {
  const { services } = await renderWindow({ toolId: 'hiscores' });
  const getFocusedWindowId = () => services.overlay.store.getState().focusedWindowId;
  const field = await screen.findByPlaceholderText(/name/i);

  await fireEvent(field, 'focus');
  expect(getFocusedWindowId()).not.toBeNull();

  await fireEvent(field, 'blur');
  await waitFor(() => expect(getFocusedWindowId()).toBeNull());
});

test('an error in a tool stays in its window, and a retry recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const loadComponent = jest
    .spyOn(getTool('calculator'), 'loadComponent')
    .mockImplementation(() => {
      throw new Error('Simulated failure');
    });
  await renderWindow({ toolId: 'calculator' });
  expect(await screen.findByText(ERROR_TITLE)).toBeOnTheScreen();

  loadComponent.mockRestore();
  await pressButtons('Try again');

  expect(await screen.findByTestId('calculator-result')).toBeOnTheScreen();
});

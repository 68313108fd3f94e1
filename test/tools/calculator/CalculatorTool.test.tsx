import { fireEvent, screen } from '@testing-library/react-native';
import { addHistoryEntry } from '../../../src/tools/calculator/calculatorHistory';
import { renderWindow } from '../../support/renderWindow';

async function pressKeys(...names) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

function getResult() {
  return screen.getByTestId('calculator-result');
}

beforeEach(() => renderWindow({ toolId: 'calculator' }));

test('shows the result while the player types', async () => {
  await pressKeys('2', 'Million', 'Minus', '5', 'Thousand');
  expect(getResult()).toHaveTextContent('1,995,000');
});

test('shows the result so far after an operator', async () => {
  await pressKeys('8', 'Plus');
  expect(getResult()).toHaveTextContent('8');
});

test('explains incomplete input on Equals', async () => {
  await pressKeys('8', 'Plus', 'Equals');
  expect(screen.getByText('Finish the sum first')).toBeOnTheScreen();
});

test('explains a division by zero', async () => {
  await pressKeys('8', 'Divided by', '0');
  expect(screen.getByText('Can’t divide by zero')).toBeOnTheScreen();
});

test('an operator after Equals continues from the result', async () => {
  await pressKeys('2', 'Plus', '3', 'Equals', 'Times', '4');
  expect(getResult()).toHaveTextContent('20');
});

test('continuing from a repeating quotient adds no rounding error', async () => {
  await pressKeys('1', '0', 'Divided by', '3', 'Equals', 'Times', '3', 'Minus', '1', '0');
  expect(getResult()).toHaveTextContent('0');
});

test('a digit after Equals starts a new sum', async () => {
  await pressKeys('2', 'Plus', '3', 'Equals', '9');
  expect(getResult()).toHaveTextContent('9');
});

test('a history entry supplies the missing operand', async () => {
  await pressKeys('6', 'Times', '7', 'Equals', '1', 'Plus', 'History', /42/);
  expect(getResult()).toHaveTextContent('43');
});

test('the history hides an empty display', async () => {
  await pressKeys('History');
  expect(screen.queryByTestId('calculator-result')).toBeNull();
});

test('the history keeps the newest 20 entries', () => {
  const sums = Array.from({ length: 25 }, (_, index) => ({
    expression: `${index}+0`,
    result: index,
    atMs: index,
  }));

  expect(sums.reduce(addHistoryEntry, [])).toEqual(sums.slice(5).reverse());
});

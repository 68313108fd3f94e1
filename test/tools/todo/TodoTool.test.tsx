import { fireEvent, screen } from '@testing-library/react-native';
import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { addLevelGoals } from '../../../src/features/todos/addLevelGoals';
import { addTodos, readTodos } from '../../../src/features/todos/todoList';
import { ServiceError } from '../../../src/services/ServiceError';
import { createTestServices } from '../../support/createTestRuntime';
import { renderWindow } from '../../support/renderWindow';
import { trackRenderedViews } from '../../support/trackRenderedViews';

const route = { toolId: 'todo' } as const;

// With real timers, FlashList's first animation frame can update its state outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const readTexts = (runtime) => readTodos(runtime).map(({ value }) => value.text);

function renderList(texts: string[]) {
  const inputs = texts.map((text) => ({ text, skillId: null, targetLevel: null }));
  return renderWindow(route, { arrange: (runtime) => addTodos(runtime, inputs) });
}

function renderAgilityGoal(getHiscores, otherInputs = []) {
  return renderWindow(route, {
    services: createTestServices({ hiscoresApi: { getHiscores } }),
    arrange(runtime) {
      setDefaultPlayer(runtime, { name: 'Oak Tree', mode: 'normal' });
      addLevelGoals(runtime, [{ skillId: 'agility', targetLevel: 70 }]);
      addTodos(runtime, otherInputs);
    },
  });
}

function respondWithAgility(level, xp) {
  return async () => ({ skills: [{ skill: 'agility', rank: 1, level, xp }], activities: [] });
}

async function selectFilter(label) {
  await pressButton(/^Show:/);
  await pressButton(label);
}

test('an empty text is rejected inline', async () => {
  await renderWindow(route);
  await fireEvent.changeText(screen.getByLabelText('New to-do'), '   ');

  await pressButton('Add');

  expect(screen.getByText('Enter what you want to do.')).toBeOnTheScreen();
});

test('the Done filter has its own empty state', async () => {
  await renderList(['Buy seeds']);

  await selectFilter('Done');

  expect(screen.getByText('Nothing done yet')).toBeOnTheScreen();
});

test('an item added under the Done filter is shown', async () => {
  await renderList(['Buy seeds']);
  await selectFilter('Done');
  await fireEvent.changeText(screen.getByLabelText('New to-do'), 'Fire cape');

  await pressButton('Add');

  expect(screen.getByText('Fire cape')).toBeOnTheScreen();
});

test('Move down under a filter passes the next shown item and keeps hidden ones in order', async () => {
  const { runtime } = await renderList(['first', 'hidden 1', 'second', 'hidden 2']);
  for (const name of ['hidden 1', 'hidden 2']) {
    await fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  await selectFilter('Open');

  await fireEvent(screen.getByLabelText('Reorder first'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(readTexts(runtime)).toEqual(['hidden 1', 'second', 'first', 'hidden 2']);
});

test('the editor saves the text, the skill and the target level', async () => {
  const { runtime } = await renderList(['Train']);
  await fireEvent.press(screen.getByText('Train'));
  await fireEvent.changeText(screen.getByLabelText('To-do'), 'Train at the mine');
  await pressButton('Skill: No skill');
  await pressButton('Mining');
  await fireEvent.changeText(screen.getByLabelText('Target level'), '85');

  await pressButton('Save');

  expect(readTodos(runtime)).toMatchObject([
    { value: { text: 'Train at the mine', skillId: 'mining', targetLevel: 85 } },
  ]);
});

test('a cancelled deletion keeps the item', async () => {
  const { runtime } = await renderList(['Buy seeds']);
  await fireEvent.press(screen.getByText('Buy seeds'));
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(readTexts(runtime)).toEqual(['Buy seeds']);
});

test('a goal shows its progress from the hiscores', async () => {
  await renderAgilityGoal(respondWithAgility(69, 730_000));

  expect(await screen.findByText('69 of 70 · 7,627 XP left')).toBeOnTheScreen();
});

test('a reached goal completes itself', async () => {
  await renderAgilityGoal(respondWithAgility(70, 737_627));

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
});

test('a skill that the hiscores withhold has no progress', async () => {
  await renderAgilityGoal(respondWithAgility(1, -1));
  await screen.findByText(/^Normal/);

  expect(screen.getByText('Goal: level 70')).toBeOnTheScreen();
});

test('a goal stays listed when the hiscores fail, with the cause', async () => {
  await renderAgilityGoal(() => Promise.reject(new ServiceError('notFound', 'No such player')));

  expect(await screen.findByText('Player not found in this mode')).toBeOnTheScreen();
  expect(screen.getByText('Get 70 Agility')).toBeOnTheScreen();
});

test('an unknown id shows that the item no longer exists', async () => {
  await renderWindow({ ...route, params: { todoId: 'unknown' } });

  expect(screen.getByText('This to-do no longer exists')).toBeOnTheScreen();
});

test('arriving hiscores do not render an item without a target', async () => {
  let resolveHiscores;
  const response = new Promise((resolve) => (resolveHiscores = resolve));
  await renderAgilityGoal(
    () => response,
    [{ text: 'Herb run', skillId: 'farming', targetLevel: null }],
  );
  const listRenderedViews = trackRenderedViews();

  resolveHiscores(respondWithAgility(60, 273_742)());
  await screen.findByText(/^60 of 70/);

  expect(listRenderedViews().includes(screen.getByText('Herb run'))).toBe(false);
});

test('a drag handle draws one shape', async () => {
  await renderList(['Buy seeds']);

  const shapes = screen
    .getByLabelText('Reorder Buy seeds')
    .queryAll(({ type }) => type === 'RNSVGPath' || type === 'RNSVGCircle');

  expect(shapes).toHaveLength(1);
});

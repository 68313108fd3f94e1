import { fireEvent, screen } from '@testing-library/react-native';
import { createPlayerOptions } from '../../support/gameAccounts';
import { pressControl, typeOnKeypad } from '../../support/pressControls';
import { renderWindow } from '../../support/renderWindow';

const OPTIONS_LABEL = 'Search, filters and bonuses';

async function renderDragonBones() {
  await renderWindow({
    toolId: 'skills',
    params: { skillId: 'prayer', targetLevel: '43', actionId: 'prayer-dragon-bones' },
  });
}

test('shows the count of the action in the route', async () => {
  await renderDragonBones();

  expect(await screen.findByText('× 700')).toBeOnTheScreen();
});

test('a bonus lowers the count', async () => {
  await renderDragonBones();

  await pressControl('button', OPTIONS_LABEL);
  await pressControl('checkbox', /^Lit Gilded Altar/);

  expect(await screen.findByText('Level 1 · 252 XP')).toBeOnTheScreen();
});

test('a custom XP per action gets its own count', async () => {
  await renderWindow({ toolId: 'skills', params: { skillId: 'mining' } });
  await typeOnKeypad('Target XP', '999');

  await pressControl('button', OPTIONS_LABEL);
  await pressControl('checkbox', 'Custom XP');
  await typeOnKeypad('Custom XP each', ['3', '3', 'Point', '3']);

  expect(screen.getByText('30')).toBeOnTheScreen();
});

test.each([
  ['markup', '<script>(['],
  ['emoji', '🐉'],
  ['a 100,000-character paste', 'zq'.repeat(50_000)],
])('a search for %s shows the empty state', async (_description, query) => {
  await renderDragonBones();
  await pressControl('button', OPTIONS_LABEL);

  await fireEvent.changeText(screen.getByLabelText('Search Prayer'), query);

  expect(await screen.findByText('No matching actions')).toBeOnTheScreen();
});

test.each([
  ['attack', '1,000'],
  ['hitpoints', '3,000'],
  ['slayer', '4,000'],
])('120,000 %s XP takes %s kills of 30 hitpoints', async (skillId, killCount) => {
  await renderWindow(
    { toolId: 'skills', params: { skillId, targetLevel: '99' } },
    createPlayerOptions({ [skillId]: 13_034_431 - 120_000 }),
  );

  await typeOnKeypad('Monster hitpoints', '30');

  expect(await screen.findByText(killCount)).toBeOnTheScreen();
});

test('the table lists the XP of a level', async () => {
  await renderWindow({ toolId: 'skills', params: { skillId: 'mining' } });

  await pressControl('tab', 'Table');

  expect(await screen.findAllByText('174')).not.toHaveLength(0);
});

test('an unknown skill id offers the list of skills', async () => {
  await renderWindow({ toolId: 'skills', params: { skillId: 'summoning' } });

  expect(screen.getByText('Skill not found. Choose one below.')).toBeOnTheScreen();
});

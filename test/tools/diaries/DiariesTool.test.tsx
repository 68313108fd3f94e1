import { screen } from '@testing-library/react-native';
import { readTodos } from '../../../src/features/todos/todoList';
import { createPlayerOptions } from '../../support/gameAccounts';
import { pressControl, typeOnKeypad } from '../../support/pressControls';
import { renderWindow } from '../../support/renderWindow';

const varrockHard = { toolId: 'diaries', params: { tierId: 'varrock-hard' } } as const;

test('the overview has a cell for each of the 48 tiers', async () => {
  await renderWindow({ toolId: 'diaries' });

  expect(screen.getAllByRole('button', { name: /(Easy|Medium|Hard|Elite): / })).toHaveLength(48);
});

test('an unmet level opens the skill calculator with that target', async () => {
  await renderWindow(varrockHard, createPlayerOptions({ hunter: 0 }));

  await pressControl('button', /66 Hunter.*Unmet/);

  expect(await screen.findByRole('button', { name: 'Target level: 66' })).toBeOnTheScreen();
});

test('adding goals twice creates each to-do once', async () => {
  const { runtime } = await renderWindow(varrockHard, createPlayerOptions({ hunter: 0 }));

  await pressControl('button', 'Add as goals');
  await pressControl('button', 'Add as goals');

  expect(readTodos(runtime).map(({ value }) => value.text)).toEqual(['Get 66 Hunter']);
});

test('a withheld level is unknown until the player types it', async () => {
  await renderWindow(varrockHard, createPlayerOptions({ hunter: null }));

  await pressControl('button', /66 Hunter.*Unknown/);
  await typeOnKeypad('Hunter', '70');
  await pressControl('button', 'Back');

  expect(await screen.findByText('You have 70')).toBeOnTheScreen();
});

test('a quest requirement can be ticked inline', async () => {
  await renderWindow(
    { toolId: 'diaries', params: { tierId: 'desert-easy' } },
    createPlayerOptions(),
  );
  await screen.findByText('1 quest not marked done');

  await pressControl('checkbox', "Icthlarin's Little Helper");
  await pressControl('button', 'Only this one');

  expect(await screen.findByText('All requirements met')).toBeOnTheScreen();
});

test('a ticked task survives a restart', async () => {
  const { services } = await renderWindow(varrockHard);
  await pressControl('tab', /^Tasks/);
  await pressControl('checkbox', /^Trade furs/);
  await screen.unmount();

  await renderWindow(varrockHard, { services });

  expect(await screen.findByRole('tab', { name: 'Tasks 1/10' })).toBeOnTheScreen();
});

test('undo restores the ticks from before "Tick all tasks"', async () => {
  await renderWindow(varrockHard);
  await pressControl('tab', /^Tasks/);
  await pressControl('checkbox', /^Trade furs/);

  await pressControl('button', 'Tick all tasks');
  await pressControl('button', 'Undo');

  expect(screen.getByRole('tab', { name: 'Tasks 1/10' })).toBeOnTheScreen();
});

test('an unknown tier id shows the not-found state', async () => {
  await renderWindow({ toolId: 'diaries', params: { tierId: 'constructor' } });

  expect(screen.getByText('Diary not found')).toBeOnTheScreen();
});

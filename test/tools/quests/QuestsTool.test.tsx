import { act, fireEvent, screen } from '@testing-library/react-native';
import { setDefaultPlayer } from '../../../src/features/player/defaultPlayer';
import { questStatesCollection } from '../../../src/features/quests/questStates';
import { getCollection } from '../../../src/features/storage/collection';
import type { Runtime } from '../../../src/services/runtime';
import { createPlayerOptions } from '../../support/gameAccounts';
import { pressControl } from '../../support/pressControls';
import { renderApp } from '../../support/renderApp';
import { renderWindow } from '../../support/renderWindow';

function getRoute(questId: string, view?: string) {
  return { toolId: 'quests', params: { questId, view } } as const;
}

function getStoredQuestIds(runtime: Runtime) {
  return getCollection(runtime, questStatesCollection)
    .getRecords()
    .map(({ id }) => id.split('/')[1]);
}

describe('the list', () => {
  test('a tick adds the quest points', async () => {
    await renderWindow({ toolId: 'quests' });
    await pressControl('button', 'Filters and quest points');

    await pressControl('checkbox', "Cook's Assistant complete");

    expect(screen.getByText('1 of 357 quest points')).toBeOnTheScreen();
  });

  test('"Show all quests" clears the search', async () => {
    await renderWindow({ toolId: 'quests' });
    await fireEvent.changeText(screen.getByLabelText('Search quests'), 'zqzq');

    await pressControl('button', 'Show all quests');

    expect(await screen.findByText("Cook's Assistant")).toBeOnTheScreen();
  });

  test('a search without matches shows the empty state', async () => {
    await renderWindow({ toolId: 'quests' });

    await fireEvent.changeText(screen.getByLabelText('Search quests'), 'שלום 🐉 <b>zq');

    expect(await screen.findByText('No matching quests')).toBeOnTheScreen();
  });
});

describe('the full guide', () => {
  const guidePath = '/tools/quests?questId=cooks-assistant&view=steps';

  test('Next advances one step', async () => {
    await renderApp(guidePath);

    await pressControl('button', 'Next');

    expect(screen.getByText(/^2 of \d+$/)).toBeOnTheScreen();
  });

  test('Previous is disabled on the first step', async () => {
    await renderApp(guidePath);

    expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  });
});

describe('completing a quest with prerequisites', () => {
  async function completeUndergroundPass(buttonLabel: string) {
    const { runtime } = await renderWindow(getRoute('underground-pass'));
    await pressControl('checkbox', 'Mark complete');
    await pressControl('button', buttonLabel);
    return runtime;
  }

  test('completes them when the offer is accepted', async () => {
    expect(getStoredQuestIds(await completeUndergroundPass('Tick all'))).toEqual([
      'underground-pass',
      'biohazard',
      'plague-city',
    ]);
  });

  test('leaves them when the offer is declined', async () => {
    expect(getStoredQuestIds(await completeUndergroundPass('Only this one'))).toEqual([
      'underground-pass',
    ]);
  });

  test('is undone as a whole', async () => {
    const runtime = await completeUndergroundPass('Tick all');

    await pressControl('button', 'Undo');

    expect(getStoredQuestIds(runtime)).toEqual([]);
  });
});

describe('the detail', () => {
  test('says when a quest has no steps', async () => {
    await renderWindow(getRoute('learning-the-ropes', 'steps'));

    expect(screen.getByText(/has no steps yet/)).toBeOnTheScreen();
  });

  test('credits the sources and says that the steps are unchecked', async () => {
    await renderWindow(getRoute('cooks-assistant'));

    expect(
      screen.getByText(/Quest Helper and the OSRS Wiki.*not checked in the game/),
    ).toBeOnTheScreen();
  });

  test('counts ticked items', async () => {
    await renderWindow(getRoute('cooks-assistant'));

    await pressControl('checkbox', /^Egg/);

    expect(screen.getByText('Items · 1 of 3')).toBeOnTheScreen();
  });

  test('an unknown quest id shows the not-found state', async () => {
    await renderWindow(getRoute('../clues'));

    expect(screen.getByText('Quest not found')).toBeOnTheScreen();
  });
});

describe('the strip', () => {
  const stripRoute = getRoute('cooks-assistant', 'steps');

  test('opening it stores nothing', async () => {
    const { runtime } = await renderWindow(stripRoute);

    expect(getStoredQuestIds(runtime)).toEqual([]);
  });

  test('Previous returns to the step before', async () => {
    await renderWindow(stripRoute);

    for (const name of ['Next', 'Next', 'Previous']) await pressControl('button', name);

    expect(screen.getByText(/^Cook's Assistant · 2 of/)).toBeOnTheScreen();
  });

  test('each player has their own step', async () => {
    const { runtime } = await renderWindow(stripRoute, createPlayerOptions());
    await pressControl('button', 'Next');

    await act(() => setDefaultPlayer(runtime, { name: 'Iron Birch', mode: 'ironman' }));

    expect(screen.getByText(/^Cook's Assistant · 1 of/)).toBeOnTheScreen();
  });

  test('a guide with several routes shows its steps once one is chosen', async () => {
    await renderWindow(getRoute('shield-of-arrav', 'steps'));

    await pressControl('button', /Phoenix/);

    expect(screen.getByText(/^Shield of Arrav · 1 of/)).toBeOnTheScreen();
  });
});

test('a route that the game assigns comes with the way to tell it', async () => {
  await renderWindow(getRoute('curse-of-the-empty-lord', 'steps'));

  expect(screen.getByText(/Pick where he sends you/)).toBeOnTheScreen();
});

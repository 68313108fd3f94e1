import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { notesCollection } from '../../src/features/notes/notesCollection';
import { getCollection } from '../../src/features/storage/collection';
import { getOverlayStore } from '../../src/overlay/overlayStore';
import { indexSearchSources } from '../../src/search/useSearchResults';
import { renderWindow } from '../support/renderWindow';

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function openSwitcher(options) {
  const result = await renderWindow({ toolId: 'calculator' }, options);
  await act(() => result.runtime.getSingleton(indexSearchSources));
  await pressButton(/switch tool/);
  return result;
}

async function searchFor(text, options) {
  const result = await openSwitcher(options);
  await fireEvent.changeText(screen.getByLabelText('Search everything'), text);
  return result;
}

test.each([
  ['a tool', 'notepad', /Notepad Tool/],
  ['a fairy ring with its code', 'zulrah', /Fairy ring.*BJS/],
  ['a quest', 'cooks assistant', /Cook's Assistant Novice quest/],
  ['a timer preset', 'ranarr', /Ranarr.* Timer/],
  ['a diary', 'varrock hard', /Varrock Hard diary/],
  ['a place', 'lumbridge swamp', /^Lumbridge Swamp (Near|Place)/],
  ['a clue with its solution', 'a heart', /A HEART Medium clue.*Aretha/],
  ['a skill action with its XP', 'yew longbow', /Yew longbow Level 70 Fletching 75 XP/i],
  ['the result of a sum', '2.5m / 4', /= 625,000/],
  ['a player lookup', 'Oak_Tree', /Oak_Tree Look up this player/],
  ['a wiki search', 'שלום <b>🐉', /Search the wiki/],
])('finds %s', async (_description, text, expectedName) => {
  await searchFor(text);

  expect((await screen.findAllByRole('button', { name: expectedName }))[0]).toBeOnTheScreen();
});

test('finds a note by its text', async () => {
  const note = { title: 'Gear', body: 'Bring a xyzzy', createdAtMs: 1 };
  await searchFor('xyzzy', {
    arrange: (runtime) => getCollection(runtime, notesCollection).put('a', note),
  });

  expect(await screen.findByText('Bring a xyzzy')).toBeOnTheScreen();
});

test('a result opens in the same window', async () => {
  const { runtime } = await searchFor('cooks assistant');

  await pressButton(/Cook's Assistant Novice quest/);

  expect(getOverlayStore(runtime).getState().windows).toMatchObject([
    { toolId: 'quests', isSwitcherOpen: false },
  ]);
});

test('an opened result shows before any typing the next time', async () => {
  await searchFor('cooks assistant');
  await pressButton(/Cook's Assistant Novice quest/);

  await pressButton(/switch tool/);

  expect(screen.getByRole('button', { name: "Cook's Assistant" })).toBeOnTheScreen();
});

test('Paste searches for the text of the clipboard', async () => {
  const { services } = await openSwitcher();
  services.system.clipboardText = '6*7';

  await pressButton('Paste');

  expect(await screen.findByRole('button', { name: /= 42/ })).toBeOnTheScreen();
});

test('a paste of 100,000 characters still offers the wiki', async () => {
  await searchFor('abyssal 1+'.repeat(10_000));

  expect(await screen.findByText('Search the wiki')).toBeOnTheScreen();
});

test('a deleted note leaves the results', async () => {
  const note = { title: 'Gear', body: 'Bring a xyzzy', createdAtMs: 1 };
  const { runtime } = await searchFor('xyzzy', {
    arrange: (runtime) => getCollection(runtime, notesCollection).put('a', note),
  });
  await screen.findByText('Bring a xyzzy');

  await act(async () => getCollection(runtime, notesCollection).remove('a'));

  expect(screen.queryByText('Bring a xyzzy')).toBeNull();
});

test('the search text survives a collapse', async () => {
  await searchFor('zulrah');

  await pressButton('Collapse');
  await pressButton('Expand Calculator');

  expect(screen.getByLabelText('Search everything')).toHaveDisplayValue('zulrah');
});

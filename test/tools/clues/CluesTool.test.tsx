import { fireEvent, screen, within } from '@testing-library/react-native';
import { readDocument, updateDocument } from '../../../src/features/storage/document';
import { clueTierDocument } from '../../../src/tools/clues/clueDocuments';
import { CLUES, getClueByText } from '../../support/clues';
import { createTestRuntime } from '../../support/createTestRuntime';
import { renderWindow } from '../../support/renderWindow';

const INDEXING_WAIT = { timeout: 10_000 };
const ISLAND_CLUE = getClueByText('02 degrees 48 minutes north, 08');

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));
const typeQuery = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search clues'), text);
const renderCard = (clueId: string) => renderWindow({ toolId: 'clues', params: { clueId } });

describe('search', () => {
  test('the keypad finds a coordinate clue', async () => {
    await renderWindow({ toolId: 'clues' });
    for (const digit of '02480') await pressButton(digit);
    expect(await screen.findByText(ISLAND_CLUE.solution, {}, INDEXING_WAIT)).toBeOnTheScreen();
  });

  test('the search key opens the first result', async () => {
    await renderWindow({ toolId: 'clues' });
    await typeQuery('a baker');
    await screen.findByText('Talk to Baraek in Varrock Square', {}, INDEXING_WAIT);
    await fireEvent(screen.getByLabelText('Search clues'), 'submitEditing');
    expect(screen.getByText('Answer: 5')).toBeOnTheScreen();
  });

  test('"Next clue" returns to an empty search that lists the clue as recent', async () => {
    await renderWindow({ toolId: 'clues' });
    await typeQuery('a baker');
    await fireEvent.press(await screen.findByText(/Talk to Baraek/, {}, INDEXING_WAIT));
    await pressButton('Next clue');
    expect(screen.getByLabelText('Search clues')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: /A BAKER/ })).toBeOnTheScreen();
  });

  test.each(['🙂', 'שלום', '<xyz/>', 'x'.repeat(100_000)])(
    'query %# shows the empty state',
    async (query) => {
      await renderWindow({ toolId: 'clues' });
      await typeQuery(query);
      expect(await screen.findByText('No clue matches', {}, INDEXING_WAIT)).toBeOnTheScreen();
    },
  );

  test('the tier is remembered after a restart', async () => {
    const { services } = await renderWindow({ toolId: 'clues' });
    await pressButton('Tier: All tiers');
    await fireEvent.press(screen.getByText('Elite'));
    expect(readDocument(createTestRuntime(services), clueTierDocument)).toEqual({ tier: 'elite' });
  });

  test('a match in another tier is shown with a notice', async () => {
    await renderWindow(
      { toolId: 'clues' },
      { arrange: (runtime) => updateDocument(runtime, clueTierDocument, { tier: 'hard' }) },
    );
    await typeQuery('a baker');
    expect(await screen.findByText(/No hard clue matches/, {}, INDEXING_WAIT)).toBeOnTheScreen();
  });

  test('choosing a type lists its clues without a query', async () => {
    await renderWindow({ toolId: 'clues' });
    await pressButton('Types');
    await fireEvent.press(screen.getByText('Riddle'));
    expect(await screen.findByText('Show Falo the Bard a dragon scimitar')).toBeOnTheScreen();
  });
});

describe('card', () => {
  test('is complete without the map', async () => {
    await renderCard(ISLAND_CLUE.id);
    for (const text of [ISLAND_CLUE.solution, 'AIR', 'Spade', /Saradomin wizard/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('warns of the Wilderness', async () => {
    await renderCard('coordinate-elite-1758n-1905e');
    expect(screen.getByText('Wilderness level 28')).toBeOnTheScreen();
  });

  test('lists the emotes and the equipment', async () => {
    await renderCard(getClueByText('Jump for joy in Yanille bank').id);
    for (const text of ['Jump for Joy, then Jig', 'Brown apron', 'Snakeskin chaps']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('an unknown id shows "Clue not found"', async () => {
    await renderCard('constructor');
    expect(screen.getByText('Clue not found')).toBeOnTheScreen();
  });
});

describe('gallery', () => {
  test('a drawing that fails to load is replaced by the location text', async () => {
    await renderWindow({ toolId: 'clues', params: { view: 'maps' } });
    await fireEvent(screen.getAllByLabelText("The clue's drawing")[0]!, 'error');
    const firstMapClue = CLUES.find(({ type, drawingName }) => type === 'map' && drawingName)!;
    expect(screen.getByText(firstMapClue.solution)).toBeOnTheScreen();
  });

  test('a tile whose drawing fails to load says that it has none', async () => {
    await renderWindow({ toolId: 'clues', params: { view: 'maps' } });
    const firstTile = within(screen.getAllByRole('button', { name: / map: / })[0]!);
    await fireEvent(firstTile.getByLabelText("The clue's drawing"), 'error');
    expect(firstTile.getByText('No drawing')).toBeOnTheScreen();
  });
});

describe('hot-cold solver', () => {
  async function addReading(temperature: string) {
    await pressButton('I’m at…');
    await fireEvent.changeText(screen.getByLabelText('Teleport, ring or spot'), 'fairy ring aiq');
    await pressButton(/Fairy ring AIQ/);
    await pressButton(temperature);
  }
  const renderSolver = () => renderWindow({ toolId: 'clues', params: { view: 'hot-cold' } });

  test('a reading narrows the spots', async () => {
    await renderSolver();
    await addReading('Incredibly hot');
    expect(screen.getByText('1 spot left')).toBeOnTheScreen();
  });

  test('undo restores the spots', async () => {
    await renderSolver();
    await addReading('Incredibly hot');
    await pressButton('Undo');
    expect(screen.getByText('136 spots')).toBeOnTheScreen();
  });

  test('contradictory readings offer an undo', async () => {
    await renderSolver();
    await addReading('Incredibly hot');
    await addReading('Ice cold');
    expect(screen.getByRole('button', { name: 'Undo last reading' })).toBeOnTheScreen();
  });

  test('regression: every candidate is back after finishing a step', async () => {
    await renderSolver();
    await addReading('Incredibly hot');
    await pressButton(/Mudskipper Point.*Asgarnia/);
    await pressButton('Next clue');
    await pressButton('Hot-cold');
    expect(screen.getByText('136 spots')).toBeOnTheScreen();
  });

  test("regression: every candidate is back when a scroll's card starts the solver", async () => {
    await renderCard('hot-cold-master-jorral');
    await pressButton('Start the solver');
    await addReading('Incredibly hot');
    await pressButton('Back');
    await pressButton('Start the solver');
    expect(screen.getByText('136 spots')).toBeOnTheScreen();
  });
});

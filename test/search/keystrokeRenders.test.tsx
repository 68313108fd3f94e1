import { fireEvent, screen, within } from '@testing-library/react-native';
import { act } from 'react';
import { createFilledServices } from '../support/createFilledServices';
import { renderWindow } from '../support/renderWindow';
import { trackRenderedViews } from '../support/trackRenderedViews';

// FlashList's Jest set-up gives every list 900 dp and every row 100 dp. With the rows drawn ahead,
// that is about 15 rows; a list that is not virtualised would have thousands of views here.
const MAX_RENDERED_VIEW_COUNT = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the timers that build a search index in chunks. */
function runBackgroundWork() {
  return act(() => jest.advanceTimersByTimeAsync(5000));
}

/** Types `text` into the field, and returns the views that its last character renders. */
async function typeLastCharacter(fieldLabel, text) {
  await fireEvent.changeText(await screen.findByLabelText(fieldLabel), text.slice(0, -1));
  await runBackgroundWork();
  const listRenderedViews = trackRenderedViews();
  await fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await runBackgroundWork();
  return listRenderedViews();
}

describe.each([
  ['Prices', { toolId: 'prices' }, 'Search items', 'dra'],
  ['Quests', { toolId: 'quests' }, 'Search quests', 'the'],
  ['Fairy rings', { toolId: 'fairy-rings' }, 'Code, place or boss', 'isl'],
  ['Notepad', { toolId: 'notepad' }, 'Search notes', 'run'],
  ['the app-wide search', 'restore', 'Search everything', 'dra'],
])('a keystroke in %s, on ten times the data,', (_name, request, fieldLabel, text) => {
  test('renders only the field and the visible rows', async () => {
    await renderWindow(request, { services: createFilledServices(10) });

    const renderedViews = await typeLastCharacter(fieldLabel, text);

    expect(renderedViews).toContain(screen.getByLabelText(fieldLabel));
    expect(renderedViews).not.toContain(screen.getByLabelText('Collapse'));
    expect(renderedViews.length).toBeLessThan(MAX_RENDERED_VIEW_COUNT);
  });
});

test.each([
  ['Prices', { toolId: 'prices' }, 'Search items', 'dragon', /^Dragon/],
  ['Clues', { toolId: 'clues' }, 'Search clues', 'search', /^Search/],
  ['Notepad', { toolId: 'notepad' }, 'Search notes', 'raid', /^Raid notes/],
  ['the app-wide search', 'restore', 'Search everything', 'dragon', /^Dragon Slayer/],
])(
  'a keystroke in %s highlights a remaining result without rendering its row',
  async (_name, request, fieldLabel, text, rowName) => {
    await renderWindow(request, { services: createFilledServices(1) });

    const renderedViews = await typeLastCharacter(fieldLabel, text);

    const [row] = screen.getAllByRole('button', { name: rowName });
    expect(renderedViews.includes(row)).toBe(false);
    expect(within(row).getByText(new RegExp(`^${text}$`, 'i'))).toBeOnTheScreen();
  },
);

test('a window highlights the matches of one line of a note, not of its whole excerpt', async () => {
  await renderWindow({ toolId: 'notepad' }, { services: createFilledServices(1) });

  await typeLastCharacter('Search notes', 'rune');

  // Each note has "rune" every 20 characters, and a line holds fewer than 80.
  const [row] = screen.getAllByRole('button', { name: /^Raid notes/ });
  expect(within(row).getAllByText('rune')).toHaveLength(3);
});

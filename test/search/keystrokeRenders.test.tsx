import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { createFilledServices } from '../support/createFilledServices';
import { renderWindow } from '../support/renderWindow';

// FlashList's Jest set-up gives every list 900 dp and every row 100 dp. With the rows drawn ahead,
// that is about 15 rows; a list that is not virtualised would have thousands of views here.
const MAX_RENDERED_VIEW_COUNT = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the timers that build a search index in chunks. */
function runBackgroundWork() {
  return act(() => jest.advanceTimersByTimeAsync(5000));
}

function listViews() {
  return screen.container.queryAll(() => true);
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
    await fireEvent.changeText(await screen.findByLabelText(fieldLabel), text.slice(0, -1));
    await runBackgroundWork();
    // React gives a view a new props object exactly when it renders it again.
    const previousProps = new Set(listViews().map(({ props }) => props));

    await fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
    await runBackgroundWork();

    const renderedViews = listViews().filter(({ props }) => !previousProps.has(props));
    expect(renderedViews).toContain(screen.getByLabelText(fieldLabel));
    expect(renderedViews).not.toContain(screen.getByLabelText('Collapse'));
    expect(renderedViews.length).toBeLessThan(MAX_RENDERED_VIEW_COUNT);
  });
});

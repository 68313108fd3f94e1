import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { act } from 'react';
import { notesCollection } from '../../src/features/notes/notesCollection';
import { getCollection } from '../../src/features/storage/collection';
import { openWindows } from '../../src/overlay/openWindows';
import { getOverlayStore } from '../../src/overlay/overlayStore';
import { pushRoute } from '../../src/overlay/windowNavigation';
import { pressControl } from '../support/pressControls';
import { renderWindow } from '../support/renderWindow';

function renderNoteEditor() {
  const note = { title: 'Gear', body: 'Whip', createdAtMs: 1 };
  return renderWindow(
    { toolId: 'notepad', params: { noteId: 'a' } },
    { arrange: (runtime) => getCollection(runtime, notesCollection).put('a', note) },
  );
}

test('choosing the tool of another window swaps the two tools', async () => {
  const { runtime } = await renderWindow({ toolId: 'calculator' });
  await act(() => openWindows(runtime, { toolId: 'todo' }));

  await pressControl('button', 'Calculator, switch tool');
  await pressControl('button', /^To-do( list)?$/i);

  expect(getOverlayStore(runtime).getState().windows).toMatchObject([
    { toolId: 'todo' },
    { toolId: 'calculator' },
  ]);
});

test('choosing a tool shows that tool, not a screen of another tool that covered it', async () => {
  const { runtime } = await renderWindow({ toolId: 'calculator' });
  await act(async () => pushRoute(runtime, 'calculator', { toolId: 'notepad' }));

  await pressControl('button', /switch tool/);
  await pressControl('button', 'Calculator');

  expect(await screen.findByRole('button', { name: 'Calculator, switch tool' })).toBeOnTheScreen();
});

test('choosing a tool resumes its own last screen', async () => {
  await renderNoteEditor();

  for (const name of [/switch tool/, 'Calculator', /switch tool/, 'Notepad']) {
    await pressControl('button', name);
  }

  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('Whip');
});

test('a dialog returns key input to the game', async () => {
  const { services } = await renderNoteEditor();
  await fireEvent(await screen.findByLabelText('Note text'), 'focus');

  await pressControl('button', 'Delete');

  await waitFor(() => expect(services.overlay.store.getState().focusedWindowId).toBeNull());
});

test('a dialog closes with the screen that opened it', async () => {
  await renderNoteEditor();
  await pressControl('button', 'Delete');
  await screen.findByRole('button', { name: 'Cancel' });

  await pressControl('button', 'Back');

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('the banner of a failed write leaves the editor mounted, with its text and key input', async () => {
  const { services } = await renderNoteEditor();
  const field = await screen.findByLabelText('Note text');
  await fireEvent(field, 'focus');
  services.userStorage.isFull = true;

  await fireEvent.changeText(field, 'Whip and fang');

  await screen.findByText(/isn’t saved yet/);
  expect(field).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('Whip and fang');
  expect(services.overlay.store.getState().focusedWindowId).not.toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { notesCollection } from '../../../src/features/notes/notesCollection';
import { getCollection, serializeRecord } from '../../../src/features/storage/collection';
import { openWindows } from '../../../src/overlay/openWindows';
import { createTestRuntime, createTestServices } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';
import { renderWindow } from '../../support/renderWindow';

const toolId = 'notepad';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const getBodyField = () => screen.getByLabelText('Note text');

/** The notes as the next launch reads them. */
function readStoredNotes(services) {
  return getCollection(createTestRuntime(services), notesCollection)
    .getRecords()
    .map(({ value }) => value);
}

function createServicesWithNotes() {
  const services = createTestServices();
  const createRecord = (updatedAtMs, title, body) =>
    serializeRecord(1, updatedAtMs, { title, body, createdAtMs: 1 });
  services.userStorage.set('notes/gear', createRecord(1, 'Gear', 'Whip'));
  services.userStorage.set('notes/route', createRecord(2, 'Route', 'Falador'));
  return services;
}

function renderEditor(services = createServicesWithNotes()) {
  return renderWindow({ toolId, params: { noteId: 'gear' } }, { services });
}

test('a new note is saved while typing', async () => {
  const { services } = await renderWindow({ toolId });
  await pressButton('New note');

  await fireEvent.changeText(getBodyField(), '🌿 أعشاب <b>');

  expect(readStoredNotes(services)).toMatchObject([{ title: '', body: '🌿 أعشاب <b>' }]);
});

test('an untouched new note is not saved', async () => {
  const { services } = await renderWindow({ toolId });
  await pressButton('New note');

  await pressButton('Back');

  expect(readStoredNotes(services)).toEqual([]);
});

test('a note whose text is erased stays open for typing', async () => {
  await renderEditor();

  await fireEvent.changeText(screen.getByLabelText('Title'), '');
  await fireEvent.changeText(getBodyField(), '');

  expect(getBodyField()).toHaveDisplayValue('');
});

test('the list starts with the latest note', async () => {
  await renderWindow({ toolId }, { services: createServicesWithNotes() });

  expect(screen.getAllByText(/^(Gear|Route)$/)[0]).toHaveTextContent('Route');
});

test('the list shows an edit after going back', async () => {
  await renderEditor();
  await fireEvent.changeText(getBodyField(), 'Fang');

  await pressButton('Back');

  expect(screen.getByText('Fang')).toBeOnTheScreen();
});

test('a search hides the notes that do not match', async () => {
  await renderWindow({ toolId }, { services: createServicesWithNotes() });

  await fireEvent.changeText(screen.getByLabelText('Search notes'), 'whip');

  expect(screen.getByText('Gear')).toBeOnTheScreen();
  expect(screen.queryByText('Route')).toBeNull();
});

test('a text of exactly 20,000 characters is accepted and counted', async () => {
  await renderEditor();

  await fireEvent.changeText(getBodyField(), 'x'.repeat(20_000));

  expect(screen.getByText('20,000 / 20,000')).toBeOnTheScreen();
});

test.each([
  ['Note text', 'Whip', 'Not added: 80,000 characters too many. A note holds 20,000.'],
  ['Title', 'Gear', 'Not added: 99,920 characters too many. A title holds 80.'],
])('a paste past the limit of "%s" is refused with a message', async (label, text, message) => {
  await renderEditor();

  await fireEvent.changeText(screen.getByLabelText(label), 'x'.repeat(100_000));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('Copy puts the text on the clipboard', async () => {
  const { services } = await renderEditor();

  await pressButton('Copy');

  expect(services.system.clipboardText).toBe('Whip');
});

test('Paste in a window waits for the key focus that the clipboard needs', async () => {
  const services = createServicesWithNotes();
  let hasKeyFocus = false;
  services.overlay.setWindowFocusable = async (_windowId, isFocusable) => {
    setTimeout(() => (hasKeyFocus = isFocusable), 20);
  };
  services.clipboard.getText = async () => (hasKeyFocus ? ' and defender' : '');
  await renderEditor(services);

  await pressButton('Paste');

  expect(await screen.findByDisplayValue('Whip and defender')).toBeOnTheScreen();
});

test('a note is deleted only after a confirmation', async () => {
  const { services } = await renderEditor();
  await pressButton('Delete');
  expect(readStoredNotes(services)).toHaveLength(2);

  await pressButton('Delete');

  expect(readStoredNotes(services)).toMatchObject([{ title: 'Route' }]);
});

test('a failed write is shown and keeps the text in the editor', async () => {
  const { services } = await renderEditor();
  services.userStorage.isFull = true;

  await fireEvent.changeText(getBodyField(), 'Whip and defender');

  expect(screen.getByText(/isn’t saved yet/)).toBeOnTheScreen();
  expect(getBodyField()).toHaveDisplayValue('Whip and defender');
});

test('Retry stores the text of a failed write', async () => {
  const { services } = await renderEditor();
  services.userStorage.isFull = true;
  await fireEvent.changeText(getBodyField(), 'Whip and defender');
  services.userStorage.isFull = false;

  await pressButton('Retry');

  expect(readStoredNotes(services)).toContainEqual(
    expect.objectContaining({ body: 'Whip and defender' }),
  );
});

test('one corrupt note leaves the others intact', async () => {
  const services = createServicesWithNotes();
  services.userStorage.set('notes/gear', '{"version":1,');

  await renderWindow({ toolId }, { services });

  expect(screen.getByText('Route')).toBeOnTheScreen();
  expect(screen.getByText(/1 saved entry couldn’t be read/)).toBeOnTheScreen();
});

test('an unknown id shows that the note no longer exists', async () => {
  await renderWindow({ toolId, params: { noteId: 'constructor' } });

  expect(screen.getByText('This note no longer exists')).toBeOnTheScreen();
});

test('a note open in the app and in a window shows the same text', async () => {
  const services = createServicesWithNotes();
  const { runtime } = await renderApp('/tools/notepad?noteId=gear', { services });
  await act(() => openWindows(runtime, { toolId, params: { noteId: 'gear' } }));

  await fireEvent.changeText(screen.getAllByLabelText('Note text')[1]!, 'Fang');

  expect(screen.getAllByDisplayValue('Fang')).toHaveLength(2);
});

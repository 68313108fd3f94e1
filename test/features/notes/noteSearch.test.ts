import { notesCollection } from '../../../src/features/notes/notesCollection';
import { createNoteSearch, summarizeNote } from '../../../src/features/notes/noteSearch';
import { getCollection } from '../../../src/features/storage/collection';
import { createTestRuntime } from '../../support/createTestRuntime';

function createNote(title, body) {
  return { title, body, createdAtMs: 1 };
}

function createSearch(notesById: Record<string, ReturnType<typeof createNote>>) {
  const runtime = createTestRuntime();
  const notes = getCollection(runtime, notesCollection);
  for (const [id, note] of Object.entries(notesById)) notes.put(id, note);
  const searchNotes = runtime.getSingleton(createNoteSearch);
  return { notes, findIds: (query) => searchNotes(query).map(({ id }) => id) };
}

test('ranks a title match above a text match', () => {
  const { findIds } = createSearch({
    text: createNote('', 'herb'),
    title: createNote('Herbs', ''),
  });
  expect(findIds('HERB')).toEqual(['title', 'text']);
});

test('requires every word, in any order', () => {
  const { findIds } = createSearch({ both: createNote('Run', 'herb'), one: createNote('Run', '') });
  expect(findIds('herb run')).toEqual(['both']);
});

test.each(['🌿', 'أعشاب', '<b>', '(4'])('finds the text "%s"', (query) => {
  const { findIds } = createSearch({
    match: createNote('', `a ${query} b`),
    other: createNote('a', ''),
  });
  expect(findIds(query)).toEqual(['match']);
});

test('finds a note by its edited text', () => {
  const { notes, findIds } = createSearch({ note: createNote('', 'old') });
  findIds('old');

  notes.put('note', createNote('', 'new'));

  expect(findIds('new')).toEqual(['note']);
});

test('a note without a title is headed by its first line', () => {
  expect(summarizeNote(createNote('', '\nSplit\n21m each'))).toEqual({
    heading: 'Split',
    excerpt: '21m each',
  });
});

test('the excerpt starts near the match', () => {
  const note = createNote('Gear', `${'word '.repeat(500)}dragon claws`);
  expect(summarizeNote(note, 'claws').excerpt).toBe('…word word word dragon claws');
});

test('the excerpt keeps lines apart', () => {
  expect(summarizeNote(createNote('Gear', 'Whip\n\nDefender\n')).excerpt).toBe('Whip · Defender');
});

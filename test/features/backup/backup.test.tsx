import * as fc from 'fast-check';
import { BackupError } from '../../../src/features/backup/backupFormat';
import { proStatusDocument } from '../../../src/features/entitlement/proStatus';
import { notesCollection } from '../../../src/features/notes/notesCollection';
import { settingsDocument } from '../../../src/features/settings/settings';
import { getCollection } from '../../../src/features/storage/collection';
import { updateDocument } from '../../../src/features/storage/document';
import { todosCollection } from '../../../src/features/todos/todoCollections';
import { BACKUP_COLLECTIONS } from '../../../src/screens/backup/backupCollections';
import { createTestRuntime } from '../../support/createTestRuntime';
import { exportText, importFile, readFile } from './backupFiles';

const TODO = {
  text: 'Get 70 agility',
  isDone: false,
  skillId: null,
  targetLevel: null,
  hasReachedTarget: false,
  order: 0,
  createdAtMs: 1,
};

const SETTINGS = { ...settingsDocument.defaultValue, defaultPlayer: 'Oak Tree' };

afterEach(() => jest.restoreAllMocks());

function putAt(runtime, definition, id, value, timeMs) {
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
  getCollection(runtime, definition).put(id, value);
}

function createPhone({ noteBody, todoText, timeMs = 1000 } = {}) {
  const runtime = createTestRuntime();
  if (noteBody)
    putAt(runtime, notesCollection, 'n', { title: 'Gear', body: noteBody, createdAtMs: 1 }, timeMs);
  if (todoText) putAt(runtime, todosCollection, 't', { ...TODO, text: todoText }, timeMs);
  return runtime;
}

function listValues(runtime, definition, field) {
  return getCollection(runtime, definition)
    .getRecords()
    .map(({ value }) => value[field])
    .sort();
}

function editBackup(editFile) {
  const file = JSON.parse(exportText(createPhone({ noteBody: 'Whip', todoText: 'Train' })));
  editFile(file);
  return JSON.stringify(file);
}

describe('an import', () => {
  const NOTE_BODY = 'Café\r\nline two 🐉 שלום';

  test.each([
    ['as exported', (text) => text],
    ['with a byte order mark', (text) => `\uFEFF${text}`],
    ['with CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['with CR line ends', (text) => text.replaceAll('\n', '\r')],
  ])('restores a note from a file %s', async (_description, resaveText) => {
    const phone = createPhone();
    await importFile(phone, resaveText(exportText(createPhone({ noteBody: NOTE_BODY }))));
    expect(listValues(phone, notesCollection, 'body')).toEqual([NOTE_BODY]);
  });

  test.each([
    [500, 'local'],
    [2000, 'imported'],
  ])('of a record from time %d keeps the newer, %s one', async (timeMs, expected) => {
    const phone = createPhone({ todoText: 'local' });
    await importFile(phone, exportText(createPhone({ todoText: 'imported', timeMs })));
    expect(listValues(phone, todosCollection, 'text')).toEqual([expected]);
  });

  test.each([500, 1000, 2000])(
    'of a differing note from time %d keeps both versions, once',
    async (timeMs) => {
      const phone = createPhone({ noteBody: 'local' });
      const text = exportText(createPhone({ noteBody: 'imported', timeMs }));

      await importFile(phone, text);
      await importFile(phone, text);

      expect(listValues(phone, notesCollection, 'body')).toEqual(['imported', 'local']);
    },
  );

  test('keeps a second differing version of a note that has the same time', async () => {
    const phone = createPhone({ noteBody: 'local' });

    await importFile(phone, exportText(createPhone({ noteBody: 'first' })));
    await importFile(phone, exportText(createPhone({ noteBody: 'second' })));

    expect(listValues(phone, notesCollection, 'body')).toEqual(['first', 'local', 'second']);
  });

  test.each([
    ['before', (records) => records.reverse()],
    ['after', (records) => records],
  ])('keeps an edited copy of a note, listed %s that note', async (_description, orderRecords) => {
    const phone = createPhone({ noteBody: 'older' });
    const tablet = createPhone({ noteBody: 'newer', timeMs: 2000 });
    await importFile(tablet, exportText(phone));
    const editedCopy = { title: 'Gear', body: 'edited', createdAtMs: 1 };
    putAt(tablet, notesCollection, 'n-1000', editedCopy, 3000);
    const file = JSON.parse(exportText(tablet));
    orderRecords(file.collections.notes);

    await importFile(phone, JSON.stringify(file));

    expect(listValues(phone, notesCollection, 'body')).toEqual(['edited', 'newer', 'older']);
  });

  test('takes the settings of a newer backup after an older backup was imported', async () => {
    const exportSettings = (changes, timeMs) => {
      const source = createPhone();
      putAt(source, settingsDocument, 'default', { ...SETTINGS, ...changes }, timeMs);
      return exportText(source);
    };
    const texts = [exportSettings({ theme: 'dark' }, 1), exportSettings({ theme: 'light' }, 2)];
    jest.restoreAllMocks();
    const phone = createPhone();

    for (const text of texts) await importFile(phone, text);

    expect(listValues(phone, settingsDocument, 'theme')).toEqual(['light']);
  });

  test('changes nothing when a later write fails', async () => {
    const phone = createPhone();
    const { userStorage } = phone.services;
    const setValue = userStorage.set;
    userStorage.set = (key, value) => {
      if (key.startsWith('todos/')) throw new Error('No space left');
      setValue(key, value);
    };

    await expect(
      importFile(phone, exportText(createPhone({ noteBody: 'Whip', todoText: 'Train' }))),
    ).rejects.toThrow('enough storage');

    expect(userStorage.getAllKeys()).toEqual([]);
  });
});

test('an export holds neither the Pro status nor the session token', async () => {
  const phone = createPhone();
  updateDocument(phone, proStatusDocument, { isPro: true, userId: 'private-user' });
  await phone.services.secureStorage.setItem('session', 'private-token');

  expect(exportText(phone)).not.toMatch(/isPro|private-/);
});

test('an export keeps a record that could not be read', () => {
  const phone = createPhone();
  phone.services.userStorage.set('notes/broken', '{"body":"half a no');

  expect(exportText(phone)).toContain('half a no');
});

describe('a refused file names its cause:', () => {
  test.each([
    ['empty', '', 'isn’t a Runeside backup'],
    ['other JSON', '{"items":[]}', 'isn’t a Runeside backup'],
    ['null', 'null', 'isn’t a Runeside backup'],
    ['truncated', editBackup(() => undefined).slice(0, -20), 'incomplete or damaged'],
    ['UTF-16', Buffer.from(`\uFEFF${editBackup(() => undefined)}`, 'utf16le'), 'UTF-8'],
    ['newer format', editBackup((file) => (file.version = 3)), 'newer version'],
    [
      'newer record',
      editBackup((file) => (file.collections.notes[0].version = 2)),
      'newer version',
    ],
    [
      'added Pro status',
      editBackup((file) => (file.collections['pro-status'] = [])),
      'newer version',
    ],
    [
      'invalid record',
      editBackup((file) => (file.collections.todos[0].value.text = '')),
      '“text” in entry 1 of “To-dos”',
    ],
    [
      'field time as text',
      editBackup((file) => (file.collections.todos[0].fieldUpdatedAtMs = { text: '1' })),
      '“fieldUpdatedAtMs” in entry 1',
    ],
    ['time as text', editBackup((file) => (file.exportedAtMs = '1')), '“exportedAtMs”'],
    [
      'settings under another id',
      editBackup((file) => {
        file.collections.settings = [
          { id: 'Default', version: 1, updatedAtMs: 1, value: SETTINGS },
        ];
      }),
      '“id” in entry 1 of “Settings”',
    ],
  ])('%s', async (_description, data, expected) => {
    await expect(readFile(data)).rejects.toThrow(expected);
  });

  test.each(BACKUP_COLLECTIONS.map(({ definition }) => definition.name))(
    'a record of %s without a value',
    async (name) => {
      const records = [{ id: 'default', version: 1, updatedAtMs: 1 }];
      const text = editBackup((file) => (file.collections[name] = records));
      await expect(readFile(text)).rejects.toThrow('“value” in entry 1');
    },
  );

  test('over 50 MB', async () => {
    await expect(readFile('{}', 50_000_001)).rejects.toThrow('larger than 50 MB');
  });
});

test('any JSON in place of a record or a collection is imported or refused with a message', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.jsonValue(),
      fc.constantFrom('collections', 'list', 'record', 'value'),
      async (json, target) => {
        const text = editBackup((file) => {
          if (target === 'value') file.collections.notes[0].value = json;
          if (target === 'record') file.collections.notes[0] = json;
          if (target === 'list') file.collections.notes = json;
          if (target === 'collections') file.collections = json;
        });
        const error = await importFile(createPhone(), text).catch((reason) => reason);
        expect(error === undefined || error instanceof BackupError).toBe(true);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});

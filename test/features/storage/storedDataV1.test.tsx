import { readdirSync, readFileSync } from 'node:fs';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { importBackup } from '../../../src/features/backup/importBackup';
import { readBackup } from '../../../src/features/backup/readBackup';
import { paymentProgressDocument } from '../../../src/features/entitlement/paymentProgress';
import { proStatusDocument } from '../../../src/features/entitlement/proStatus';
import { getCollection } from '../../../src/features/storage/collection';
import { BACKUP_COLLECTIONS } from '../../../src/screens/backup/backupCollections';
import { feedbackDraftDocument } from '../../../src/screens/feedback/feedbackDraft';
import storedRecords from '../../fixtures/user-data-v1.json';
import { createTestRuntime, createTestServices } from '../../support/createTestRuntime';

// The fixtures are what version 1 wrote. Never edit a record in them: add a migration instead.
const BACKED_UP_DEFINITIONS = BACKUP_COLLECTIONS.map(({ definition }) => definition);
const ALL_DEFINITIONS = [
  ...BACKED_UP_DEFINITIONS,
  proStatusDocument,
  paymentProgressDocument,
  feedbackDraftDocument,
];

function readValues(runtime, definitions) {
  const entries = definitions.flatMap((definition) =>
    getCollection(runtime, definition)
      .getRecords()
      .map(({ id, value }) => [`${definition.name}/${id}`, value]),
  );
  return Object.fromEntries(entries);
}

function createRuntimeWithStoredData() {
  const entries = Object.entries(storedRecords).map(([key, record]) => [
    key,
    JSON.stringify(record),
  ]);
  return createTestRuntime(
    createTestServices({ userStorage: createFakeStorage(Object.fromEntries(entries)) }),
  );
}

test('data stored by version 1 opens whole', () => {
  const expectedValues = Object.fromEntries(
    Object.entries(storedRecords).map(([key, { value }]) => [key, value]),
  );

  expect(readValues(createRuntimeWithStoredData(), ALL_DEFINITIONS)).toEqual(expectedValues);
});

test('a version 1 backup imports whole', async () => {
  const bytes = new Uint8Array(readFileSync('test/fixtures/backup-v1.json'));
  const runtime = createTestRuntime();

  importBackup(
    runtime,
    await readBackup({ sizeBytes: bytes.length, readBytes: async () => bytes }, BACKUP_COLLECTIONS),
  );

  expect(readValues(runtime, BACKED_UP_DEFINITIONS)).toEqual(
    readValues(createRuntimeWithStoredData(), BACKED_UP_DEFINITIONS),
  );
});

test('every collection is in the backup or is excluded on purpose', () => {
  const sourcePaths = readdirSync('src', { recursive: true }).filter((name) =>
    /\.tsx?$/.test(name),
  );
  const source = sourcePaths.map((name) => readFileSync(`src/${name}`, 'utf8')).join('\n');

  expect(source.match(/= define(Collection|PlayerCollection|Document)\b/g)).toHaveLength(
    ALL_DEFINITIONS.length,
  );
});

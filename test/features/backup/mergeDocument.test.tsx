import { planImport } from '../../../src/features/backup/planImport';
import { settingsDocument } from '../../../src/features/settings/settings';
import { readDocument, updateDocument } from '../../../src/features/storage/document';
import { mapPreferencesDocument } from '../../../src/tools/world-map/mapPreferences';
import { createTestRuntime } from '../../support/createTestRuntime';
import { exportText, importFile, readFile } from './backupFiles';

const IRONMAN = { defaultPlayer: 'Iron Birch', defaultMode: 'ironman' };

afterEach(() => jest.restoreAllMocks());

/** Applies each change at its time, then restarts the app. */
function createPhone(changesByTimeMs, definition = settingsDocument) {
  const runtime = createTestRuntime();
  for (const [timeMs, changes] of Object.entries(changesByTimeMs)) {
    jest.spyOn(Date, 'now').mockReturnValue(Number(timeMs));
    updateDocument(runtime, definition, changes);
  }
  return createTestRuntime(runtime.services);
}

/** A phone whose settings record has no `fieldUpdatedAtMs`. */
function createPhoneWithoutFieldTimes(updatedAtMs, changes) {
  const runtime = createTestRuntime();
  const value = { ...settingsDocument.defaultValue, ...changes };
  runtime.services.userStorage.set(
    'settings/default',
    JSON.stringify({ version: 1, updatedAtMs, value }),
  );
  return runtime;
}

async function mergePhones(phone, otherPhone, definition = settingsDocument) {
  await importFile(phone, exportText(otherPhone));
  return readDocument(phone, definition);
}

test('a theme chosen on a new phone and the default player of the backup are both kept', async () => {
  const settings = await mergePhones(
    createPhone({ 20: { theme: 'dark' } }),
    createPhone({ 10: IRONMAN }),
  );
  expect(settings).toMatchObject({ ...IRONMAN, theme: 'dark' });
});

test('a newer backup does not reset a setting that it never changed', async () => {
  const settings = await mergePhones(
    createPhone({ 10: IRONMAN }),
    createPhone({ 20: { theme: 'dark' } }),
  );
  expect(settings).toMatchObject({ ...IRONMAN, theme: 'dark' });
});

test('a setting that both sides changed takes the later change of that setting', async () => {
  const phone = createPhone({ 10: { theme: 'dark' }, 30: { timerSound: false } });
  expect((await mergePhones(phone, createPhone({ 20: { theme: 'light' } }))).theme).toBe('light');
});

test('an older backup does not undo a return to the default value', async () => {
  const phone = createPhone({ 10: { timerSound: false }, 20: { timerSound: true } });
  const settings = await mergePhones(phone, createPhone({ 10: { timerSound: false } }));
  expect(settings.timerSound).toBe(true);
});

test('a newer backup applies its return to the default value', async () => {
  const otherPhone = createPhone({ 10: { timerSound: false }, 20: { timerSound: true } });
  const settings = await mergePhones(createPhone({ 10: { timerSound: false } }), otherPhone);
  expect(settings.timerSound).toBe(true);
});

test('the default player does not get the game mode of another player', async () => {
  const phone = createPhone({ 20: { defaultPlayer: 'Oak Tree' } });
  const settings = await mergePhones(phone, createPhone({ 10: IRONMAN }));
  expect(settings).toMatchObject({ defaultPlayer: 'Oak Tree', defaultMode: 'normal' });
});

test('a newer record without field times keeps its return to the default value', async () => {
  const phone = createPhoneWithoutFieldTimes(20, { timerSound: true });
  const otherPhone = createPhoneWithoutFieldTimes(10, { timerSound: false });
  expect((await mergePhones(phone, otherPhone)).timerSound).toBe(true);
});

test('a backup without field times fills the settings that a new phone never changed', async () => {
  const otherPhone = createPhoneWithoutFieldTimes(10, { ...IRONMAN, theme: 'light' });
  const settings = await mergePhones(createPhone({ 20: { theme: 'dark' } }), otherPhone);
  expect(settings).toMatchObject({ ...IRONMAN, theme: 'dark' });
});

test('a change to a record without field times does not make its other settings newer', async () => {
  const phone = createPhoneWithoutFieldTimes(10, { theme: 'dark' });
  updateDocument(phone, settingsDocument, { timerSound: false });
  expect((await mergePhones(phone, createPhone({ 20: { theme: 'light' } }))).theme).toBe('light');
});

test('a place opened on a new phone does not reset the map layers of the backup', async () => {
  const phone = createPhone({ 20: { recentPlaceIds: ['varrock'] } }, mapPreferencesDocument);
  const otherPhone = createPhone({ 10: { layers: ['dungeon'] } }, mapPreferencesDocument);
  expect((await mergePhones(phone, otherPhone, mapPreferencesDocument)).layers).toEqual([
    'dungeon',
  ]);
});

test('a second import of the same settings writes nothing', async () => {
  const phone = createPhone({ 20: { theme: 'dark' } });
  const text = exportText(createPhone({ 10: IRONMAN }));
  await importFile(phone, text);
  expect(planImport(phone, await readFile(text)).writes).toEqual([]);
});

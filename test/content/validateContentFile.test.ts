import { validateContentFile } from '../../src/features/content/validateContentFile';
import { BUNDLED_CONTENT } from '../../src/generated/bundledContent';

const GUIDE_NAME = 'quest-guides/cooks-assistant';

function validateEditedFile(name, editFile) {
  const file = structuredClone(BUNDLED_CONTENT[name].load());
  editFile(file);
  return validateContentFile(name, file);
}

function validateRequirement(requirement) {
  return validateEditedFile('diaries', ({ records }) => {
    records[0].tasks[0].requirements = [
      { type: 'anyOf', options: [{ type: 'allQuests' }, requirement] },
    ];
  });
}

test.each([
  ['clues', 'solution', ({ records }) => delete records[0].solution],
  ['diaries', 'tasks[0].items', ({ records }) => delete records[0].tasks[0].items],
  ['fairy-rings', 'sequences', (file) => delete file.sequences],
  ['item-aliases', 'itemId', ({ records }) => (records[0].itemId = '4151')],
  ['map-labels', 'size', ({ records }) => (records[0].size = 3)],
  ['map-locations', 'category', ({ records }) => (records[0].category = 'bank')],
  ['quests', 'rewards', ({ records }) => delete records.at(-1).rewards],
  ['skill-actions', 'multiplier', ({ bonuses }) => (bonuses[0].multiplier = null)],
  ['timer-presets', 'name', ({ records }) => (records[0].name = 'a'.repeat(41))],
  [GUIDE_NAME, 'steps[0].details', ({ records }) => (records[0].steps[0].details = 'Go.')],
])('rejects %s with an invalid %s', async (name, path, editFile) => {
  await expect(validateEditedFile(name, editFile)).rejects.toThrow(path);
});

test.each([
  ['is null', null],
  ['has an unknown type', { type: 'favour', value: 20 }],
  ['lacks a field of its type', { type: 'quest', questId: 'cooks-assistant' }],
])('rejects a nested requirement that %s', async (_description, requirement) => {
  await expect(validateRequirement(requirement)).rejects.toThrow('requirements[0].options[1]');
});

test('accepts an unknown field in a nested requirement', async () => {
  await expect(validateRequirement({ type: 'allQuests', since: 2027 })).resolves.toBeUndefined();
});

test('yields to the event loop at least once per 20 clues', async () => {
  const file = BUNDLED_CONTENT.clues.load();
  let tickCount = 0;
  const interval = setInterval(() => (tickCount += 1), 0);

  await validateContentFile('clues', file);
  clearInterval(interval);

  expect(tickCount).toBeGreaterThan(file.records.length / 20);
});

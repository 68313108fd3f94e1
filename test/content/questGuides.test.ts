import { readdirSync, readFileSync } from 'node:fs';

const GUIDE_DIRECTORY = 'content/quest-guides';
/** Quest Helper has no steps for these, and Recipe for Disaster only lists its subquests. */
const QUESTS_WITHOUT_STEPS = [
  'into-the-tombs',
  'learning-the-ropes',
  'recipe-for-disaster',
  'the-frozen-door',
];
const MAX_STEP_LENGTH = 260;

/** A field name or template of the source data, a code identifier, or a placeholder. */
const LEFTOVER_PATTERN =
  /\b(undefined|null|NaN|TODO|TBD|placeholder|needsAuthoring|worldPoint|itemUsed|itemObtained|dialogueOptions|subSteps)\b|[{}]|<\/?[a-z]+[^>]*>|\b[A-Z]+_[A-Z_]+\b|@\d{4}/;
/** A phone has no plugin that marks tiles, and no mouse. */
const DESKTOP_PATTERN = /highlighted|sidebar|quest helper|runelite|right-click/i;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const questIds = readJson('content/quests.json').records.map(({ id }) => id);
const guides = readdirSync(GUIDE_DIRECTORY).map((fileName) => ({
  questId: fileName.replace(/\.json$/, ''),
  ...readJson(`${GUIDE_DIRECTORY}/${fileName}`),
}));
const steps = guides.flatMap(({ questId, records }) =>
  records.flatMap((section) =>
    section.steps.map((step) => ({ ...step, label: `${questId} ${step.id}` })),
  ),
);

function findLabels(entries, isInvalid) {
  return entries.filter(isInvalid).map(({ label, questId }) => label ?? questId);
}

function getLines({ text, details = [] }) {
  return [text, ...details];
}

test('every guide belongs to a quest', () => {
  expect(findLabels(guides, ({ questId }) => !questIds.includes(questId))).toEqual([]);
});

test('every guide has a known header and at least one section', () => {
  expect(
    findLabels(
      guides,
      (guide) => guide.schemaVersion !== 1 || !(guide.version >= 1) || guide.records.length === 0,
    ),
  ).toEqual([]);
});

test('step ids are unique within a guide', () => {
  expect(new Set(steps.map(({ label }) => label)).size).toBe(steps.length);
});

test('every step is a complete sentence that fits the strip', () => {
  expect(
    findLabels(
      steps,
      ({ text }) => !/^\S.{5,}[.!?]["”)]?$/.test(text) || text.length > MAX_STEP_LENGTH,
    ),
  ).toEqual([]);
});

test('no line holds a leftover field name', () => {
  expect(
    findLabels(steps, (step) => getLines(step).some((line) => LEFTOVER_PATTERN.test(line))),
  ).toEqual([]);
});

test('no line relies on the desktop plugin', () => {
  expect(
    findLabels(steps, (step) => getLines(step).some((line) => DESKTOP_PATTERN.test(line))),
  ).toEqual([]);
});

test('a guide with routes offers at least two', () => {
  const countRoutes = ({ records }) =>
    new Set(records.flatMap(({ variant }) => variant ?? [])).size;

  expect(findLabels(guides, (guide) => countRoutes(guide) === 1)).toEqual([]);
});

test('exactly the quests without source steps have no guide', () => {
  const guideIds = guides.map(({ questId }) => questId);

  expect(questIds.filter((id) => !guideIds.includes(id)).sort()).toEqual(QUESTS_WITHOUT_STEPS);
});

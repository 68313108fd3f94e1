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
const sections = guides.flatMap(({ questId, records }) =>
  records.map((section) => ({ ...section, label: `${questId} ${section.id}` })),
);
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

test('every section has a title, an item list and steps', () => {
  expect(
    findLabels(
      sections,
      (section) =>
        !section.title?.trim() || !Array.isArray(section.items) || section.steps.length === 0,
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

test('no line is empty or holds a leftover field name', () => {
  expect(
    findLabels(steps, (step) =>
      getLines(step).some((line) => line.trim() === '' || LEFTOVER_PATTERN.test(line)),
    ),
  ).toEqual([]);
});

test('no line relies on the desktop plugin', () => {
  expect(
    findLabels(steps, (step) => getLines(step).some((line) => DESKTOP_PATTERN.test(line))),
  ).toEqual([]);
});

test('every item has a name, and a positive id and quantity where it has them', () => {
  const isInvalidItem = ({ name, itemId = 1, quantity = 1 }) =>
    !name?.trim() || !(itemId > 0) || !(quantity > 0);

  expect(
    findLabels([...sections, ...steps], ({ items = [] }) => items.some(isInvalidItem)),
  ).toEqual([]);
});

test('every map point is inside the game world', () => {
  const isInWorld = ({ x, y, plane }) =>
    x > 0 && x < 16_384 && y > 0 && y < 16_384 && [0, 1, 2, 3].includes(plane);

  expect(
    findLabels(steps, ({ worldPoint }) => worldPoint !== undefined && !isInWorld(worldPoint)),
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

import { array, boolean, number, object, string } from 'yup';
import fairyRingsFile from '../../content/fairy-rings.json';
import { CLUE_TIERS, CLUE_TYPES } from '../../src/game/clue';
import { parseClueCoordinates } from '../../src/game/clueCoordinates';
import { SKILL_IDS } from '../../src/game/skills';
import { CLUES } from '../support/clues';

const integer = number().integer();
const pointSchema = object({
  x: integer.min(960).max(4224).required(),
  y: integer.min(1216).max(12608).required(),
  plane: integer.min(0).max(3).required(),
}).noUnknown();
const locationSchema = object({
  name: string().required(),
  detail: string(),
  point: pointSchema,
  surfacePoint: pointSchema,
  isOffSurface: boolean(),
}).noUnknown();

const clueSchema = object({
  id: string().required(),
  type: string().oneOf(CLUE_TYPES).required(),
  tier: string().oneOf(CLUE_TIERS).required(),
  additionalTiers: array(string().oneOf(CLUE_TIERS)),
  text: string().min(1),
  alternateTexts: array(string().required()),
  action: string()
    .matches(/^(talk|search|dig|kill|emote|playMusic|giveItem|showItem|completeTask)$/)
    .required(),
  solution: string().required(),
  location: locationSchema,
  otherLocations: array(
    locationSchema.shape({ condition: string().required(), wildernessLevel: integer }),
  ),
  wildernessLevel: integer.min(1).max(56),
  region: string(),
  fairyRing: string().oneOf(fairyRingsFile.records.map(({ code }) => code)),
  fairyRingAgilityLevel: integer.min(1).max(99),
  challenge: object({ question: string().required(), answer: string().required(), note: string() }),
  emotes: array(string().required()).min(1).max(2),
  items: array(
    object({
      name: string().required(),
      usage: string().oneOf(['bring', 'equip', 'unequip', 'recommended']).required(),
      itemId: integer.min(0),
      quantity: integer.min(2),
      note: string(),
    }).noUnknown(),
  ),
  skillLevels: array(
    object({ skillId: string().oneOf(SKILL_IDS).required(), level: integer.max(99).required() }),
  ),
  possibleEnemies: array(
    object({ name: string().required(), count: integer.min(1).required(), combatLevel: integer }),
  ),
  keyDrop: object({ monster: string().required(), locationName: string(), point: pointSchema }),
  stashUnit: object({ disguise: string(), point: pointSchema.required() }),
  notes: array(string().required()),
  drawingName: string().matches(/^Map_clue_[^\s/]+$/),
}).noUnknown();

test('every record matches the schema', () => {
  for (const clue of CLUES) {
    expect(() => clueSchema.validateSync(clue, { strict: true })).not.toThrow();
  }
});

test('there are 998 records with distinct ids', () => {
  expect([CLUES.length, new Set(CLUES.map(({ id }) => id)).size]).toEqual([998, 998]);
});

test('only map clues and hot-cold spots have no text', () => {
  const types = CLUES.filter(({ text }) => text === undefined).map(({ type }) => type);
  expect(new Set(types)).toEqual(new Set(['map', 'hotColdLocation']));
});

test('every solution is one sentence of at most 110 characters, without a full stop', () => {
  const solutions = CLUES.map(({ solution }) => solution);
  expect(solutions.filter((solution) => !/^[A-Z].{5,108}[^.\s]$/.test(solution))).toEqual([]);
});

test('no solution has a doubled word or space', () => {
  const solutions = CLUES.map(({ solution }) => solution);
  expect(solutions.filter((solution) => /\b(\w+) \1\b| {2}/i.test(solution))).toEqual([]);
});

test('every dig has a square', () => {
  expect(CLUES.filter(({ action, location }) => action === 'dig' && !location?.point)).toEqual([]);
});

test("a coordinate clue's square is where a sextant shows its text", () => {
  const observatory = { x: 2440, y: 3161 };
  const minutesPerSquare = 1.875;
  for (const { text = '', location } of CLUES.filter(({ type }) => type === 'coordinate')) {
    const { numbers, directions } = parseClueCoordinates(text)!;
    const [north, east] = [0, 2].map(
      (index) => (Number(numbers[index]) * 60 + Number(numbers[index + 1])) / minutesPerSquare,
    );
    expect(location?.surfacePoint ?? location?.point).toMatchObject({
      x: observatory.x + Math.round(east!) * (directions.includes('e') ? 1 : -1),
      y: observatory.y + Math.round(north!) * (directions.includes('n') ? 1 : -1),
    });
  }
});

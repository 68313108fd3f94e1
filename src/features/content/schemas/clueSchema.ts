import { array, boolean, object, string, type ObjectSchema } from 'yup';
import { CLUE_TIERS, CLUE_TYPES, type Clue } from '../../../game/clue';
import {
  countSchema,
  levelSchema,
  listedItemSchema,
  skillIdSchema,
  textListSchema,
  textSchema,
  worldPointSchema,
} from './fieldSchemas';

const MAX_WILDERNESS_LEVEL = 56;

const tierSchema = string().oneOf(CLUE_TIERS).required();
const wildernessLevelSchema = countSchema.max(MAX_WILDERNESS_LEVEL);

const locationSchema = object({
  name: textSchema.required(),
  detail: textSchema,
  point: worldPointSchema,
  surfacePoint: worldPointSchema,
  isOffSurface: boolean(),
});

export const clueSchema: ObjectSchema<Clue> = object({
  id: textSchema.required(),
  type: string().oneOf(CLUE_TYPES).required(),
  tier: tierSchema,
  additionalTiers: array(tierSchema),
  text: textSchema,
  alternateTexts: textListSchema,
  action: string()
    .oneOf([
      'talk',
      'search',
      'dig',
      'kill',
      'emote',
      'playMusic',
      'giveItem',
      'showItem',
      'completeTask',
    ])
    .required(),
  solution: textSchema.required(),
  location: locationSchema.optional().default(undefined),
  otherLocations: array(
    locationSchema.shape({
      condition: textSchema.required(),
      wildernessLevel: wildernessLevelSchema,
    }),
  ),
  wildernessLevel: wildernessLevelSchema,
  region: textSchema,
  fairyRing: textSchema,
  fairyRingAgilityLevel: levelSchema,
  challenge: object({
    question: textSchema.required(),
    answer: textSchema.required(),
    note: textSchema,
  })
    .optional()
    .default(undefined),
  emotes: textListSchema.min(1).max(2),
  items: array(
    listedItemSchema.shape({
      usage: string().oneOf(['bring', 'equip', 'unequip', 'recommended']).required(),
    }),
  ),
  skillLevels: array(object({ skillId: skillIdSchema.required(), level: levelSchema.required() })),
  possibleEnemies: array(
    object({
      name: textSchema.required(),
      count: countSchema.required(),
      combatLevel: countSchema,
    }),
  ),
  keyDrop: object({
    monster: textSchema.required(),
    locationName: textSchema,
    point: worldPointSchema,
  })
    .optional()
    .default(undefined),
  stashUnit: object({ disguise: textSchema, point: worldPointSchema.required() })
    .optional()
    .default(undefined),
  notes: textListSchema,
  drawingName: string().matches(/^Map_clue_[^\s/]+$/),
});

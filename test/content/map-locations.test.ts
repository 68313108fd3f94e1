import { array, number, object, string } from 'yup';
import content from '../../content/map-locations.json';
import { PLACE_STYLES } from '../../src/tools/world-map/placeStyles';
import { worldPointSchema } from '../support/worldPointSchema';

const TELEPORT_TYPES = [
  'standardSpell',
  'ancientSpell',
  'lunarSpell',
  'arceuusSpell',
  'jewellery',
  'scroll',
  'other',
];

const locationSchema = object({
  id: string().required(),
  category: string().required().oneOf(Object.keys(PLACE_STYLES)).notOneOf(['label', 'fairyRing']),
  name: string().required(),
  point: worldPointSchema.required(),
  surfacePoint: worldPointSchema,
  areaName: string(),
  teleportType: string()
    .oneOf(TELEPORT_TYPES)
    .when('category', { is: 'teleport', then: (schema) => schema.required() }),
  item: string(),
  skill: string(),
  level: number().integer().min(1).max(99),
  resources: array(string().required()),
}).noUnknown();

test('every location is valid', () => {
  expect(
    content.records.filter((location) => !locationSchema.isValidSync(location, { strict: true })),
  ).toEqual([]);
});

test('ids are unique', () => {
  expect(new Set(content.records.map(({ id }) => id)).size).toBe(content.records.length);
});

import { array, number, object, string } from 'yup';
import content from '../../content/fairy-rings.json';
import { isDialCode } from '../../src/tools/fairy-rings/dialCodes';
import { worldPointSchema } from '../support/worldPointSchema';

const codeSchema = string().required().test(isDialCode);
const requirementSchema = object({
  type: string().required().oneOf(['quest', 'construction', 'visit']),
  name: string().required(),
  state: string()
    .oneOf(['completed', 'progressed'])
    .when('type', { is: 'quest', then: (schema) => schema.required() }),
  level: number().when('type', { is: 'construction', then: (schema) => schema.required() }),
}).noUnknown();
const ringSchema = object({
  id: codeSchema,
  code: codeSchema,
  name: string().required(),
  point: worldPointSchema,
  tags: array(string().required()),
  requirements: array(requirementSchema),
}).noUnknown();
const sequenceSchema = object({
  codes: array(codeSchema).required().min(2),
  name: string().required(),
  point: worldPointSchema.required(),
});

test('has 55 distinct codes', () => {
  expect(new Set(content.records.map(({ code }) => code)).size).toBe(55);
});

test('every ring is valid', () => {
  expect(content.records.filter((ring) => !ringSchema.isValidSync(ring, { strict: true }))).toEqual(
    [],
  );
});

test('every sequence is valid', () => {
  expect(
    content.sequences.filter((sequence) => !sequenceSchema.isValidSync(sequence, { strict: true })),
  ).toEqual([]);
});

test('only the house ring has no point', () => {
  expect(
    content.records.filter(({ point }) => point === undefined).map(({ code }) => code),
  ).toEqual(['DIQ']);
});

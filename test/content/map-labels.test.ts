import { number, object, string } from 'yup';
import content from '../../content/map-labels.json';
import { worldPointSchema } from '../support/worldPointSchema';

const labelSchema = object({
  id: string().required(),
  name: string().required().max(40),
  size: number().required().oneOf([0, 1, 2]),
})
  .concat(worldPointSchema.omit(['plane']))
  .noUnknown();

test('every label is valid', () => {
  expect(
    content.records.filter((label) => !labelSchema.isValidSync(label, { strict: true })),
  ).toEqual([]);
});

test('ids are unique', () => {
  expect(new Set(content.records.map(({ id }) => id)).size).toBe(content.records.length);
});

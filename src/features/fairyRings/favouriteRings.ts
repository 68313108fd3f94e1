import { number, object } from 'yup';
import { defineCollection } from '../storage/collection';

/** A record's id is the ring's code. */
export const favouriteRingsCollection = defineCollection({
  name: 'favourite-rings',
  version: 1,
  schema: object({ addedAtMs: number().required() }),
});

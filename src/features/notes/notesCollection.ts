import { number, object, string } from 'yup';
import { defineCollection } from '../storage/collection';

export const MAX_NOTE_TITLE_LENGTH = 80;
export const MAX_NOTE_BODY_LENGTH = 20_000;

/** The update time is the record's `updatedAtMs`. */
export interface Note {
  title: string;
  body: string;
  createdAtMs: number;
}

/** Keyed by a UUID. */
export const notesCollection = defineCollection<Note>({
  name: 'notes',
  version: 1,
  schema: object({
    title: string().max(MAX_NOTE_TITLE_LENGTH).defined(),
    body: string().max(MAX_NOTE_BODY_LENGTH).defined(),
    createdAtMs: number().required(),
  }).required(),
});

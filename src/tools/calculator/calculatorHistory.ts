import { array, number, object, string } from 'yup';
import { defineDocument } from '../../features/storage/document';

const MAX_HISTORY_LENGTH = 20;

export interface HistoryEntry {
  expression: string;
  result: number;
  atMs: number;
}

export const calculatorHistoryDocument = defineDocument<{ entries: HistoryEntry[] }>({
  name: 'calculator-history',
  version: 1,
  schema: object({
    entries: array(
      object({
        expression: string().required(),
        result: number().required(),
        atMs: number().required(),
      }),
    ).required(),
  }).required(),
  defaultValue: { entries: [] },
});

/** Newest first. A repeated expression moves to the front. */
export function addHistoryEntry(entries: HistoryEntry[], entry: HistoryEntry): HistoryEntry[] {
  const otherEntries = entries.filter(({ expression }) => expression !== entry.expression);
  return [entry, ...otherEntries].slice(0, MAX_HISTORY_LENGTH);
}

import { truncateText } from '../../game/truncateText';
import type { Runtime } from '../../services/runtime';
import { MAX_QUERY_LENGTH } from '../search/normalizeSearchText';
import { getCollection, type StoredRecord } from '../storage/collection';
import { MAX_NOTE_TITLE_LENGTH, notesCollection, type Note } from './notesCollection';

/** More than two lines hold in landscape, so that the row's ellipsis ends the excerpt. */
const EXCERPT_LENGTH = 320;
const EXCERPT_LEAD_LENGTH = 24;

export type NoteRecord = StoredRecord<Note>;

function getQueryTerms(query: string): string[] {
  return query.slice(0, MAX_QUERY_LENGTH).toLowerCase().split(/\s+/).filter(Boolean);
}

export function sortNotesByUpdateTime(records: readonly NoteRecord[]): NoteRecord[] {
  return [...records].sort((first, second) => second.updatedAtMs - first.updatedAtMs);
}

/**
 * A singleton factory. The search returns the notes that contain every word of the query, in any
 * script: title matches first, then by update time. An empty query returns none.
 */
export function createNoteSearch(runtime: Runtime): (query: string) => NoteRecord[] {
  const lowerCaseTexts = new WeakMap<Note, string>();
  function getLowerCaseText(note: Note): string {
    const text = lowerCaseTexts.get(note) ?? `${note.title}\n${note.body}`.toLowerCase();
    lowerCaseTexts.set(note, text);
    return text;
  }

  return (query) => {
    const terms = getQueryTerms(query);
    if (terms.length === 0) return [];
    const hasAllTerms = (text: string): boolean => terms.every((term) => text.includes(term));
    const records = getCollection(runtime, notesCollection).getRecords();
    const matches = sortNotesByUpdateTime(
      records.filter(({ value }) => hasAllTerms(getLowerCaseText(value))),
    );
    const titleMatches = matches.filter(({ value }) => hasAllTerms(value.title.toLowerCase()));
    return [...new Set([...titleMatches, ...matches])];
  };
}

/** A note without a title is headed by its first line. The excerpt starts near the first match. */
export function summarizeNote(note: Note, query = ''): { heading: string; excerpt: string } {
  const title = note.title.trim();
  const body = note.body.trim();
  const firstLine = body.split('\n', 1)[0] ?? '';
  const heading = title || truncateText(firstLine.trim(), MAX_NOTE_TITLE_LENGTH) || 'Empty note';
  const isFirstLineShown = title === '' && firstLine.length <= MAX_NOTE_TITLE_LENGTH;
  const text = isFirstLineShown ? body.slice(firstLine.length) : body;

  const [term] = getQueryTerms(query);
  const matchIndex = term === undefined ? -1 : text.toLowerCase().indexOf(term);
  const startIndex = matchIndex > EXCERPT_LEAD_LENGTH ? findWordStart(text, matchIndex) : 0;
  const excerpt = truncateText(text.slice(startIndex), EXCERPT_LENGTH)
    .trim()
    .replace(/\s+/g, (spacing) => (spacing.includes('\n') ? ' · ' : ' '));
  return { heading, excerpt: startIndex > 0 ? `…${excerpt}` : excerpt };
}

/** The start of the first word in the few characters that precede `matchIndex`. */
function findWordStart(text: string, matchIndex: number): number {
  const leadIndex = matchIndex - EXCERPT_LEAD_LENGTH;
  const spaceIndex = text.slice(leadIndex, matchIndex).search(/\s/);
  return spaceIndex < 0 ? matchIndex : leadIndex + spaceIndex + 1;
}

import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  notesCollection,
} from '../../features/notes/notesCollection';
import { getCollection } from '../../features/storage/collection';
import { defineToolState } from '../../features/storage/toolState';
import { formatCount, formatNumber } from '../../game/quantity';
import type { Runtime } from '../../services/runtime';

export type NoteField = 'title' | 'body';

const FIELD_LIMITS = {
  title: { maxLength: MAX_NOTE_TITLE_LENGTH, subject: 'A title' },
  body: { maxLength: MAX_NOTE_BODY_LENGTH, subject: 'A note' },
};

/** The ids of notes that have an editor but no text, and so no record. */
export const blankNotesState = defineToolState<Partial<Record<string, boolean>>>({});

/** Returns the id of a new note. Nothing is stored until its first character. */
export function createBlankNote(runtime: Runtime): string {
  const noteId = runtime.services.device.createUuid();
  runtime.getSingleton(blankNotesState).setState({ [noteId]: true });
  return noteId;
}

/** Saves one field. Returns a message, and changes nothing, when `text` exceeds the field's limit. */
export function saveNoteField(
  runtime: Runtime,
  noteId: string,
  field: NoteField,
  text: string,
): string | null {
  const { maxLength, subject } = FIELD_LIMITS[field];
  if (text.length > maxLength) {
    const excess = formatCount(text.length - maxLength, 'character');
    return `Not added: ${excess} too many. ${subject} holds ${formatNumber(maxLength)}.`;
  }
  const notes = getCollection(runtime, notesCollection);
  const storedNote = notes.get(noteId) ?? { title: '', body: '', createdAtMs: Date.now() };
  if (storedNote[field] === text) return null;
  const note = { ...storedNote, [field]: text };
  if (note.title === '' && note.body === '') {
    runtime.getSingleton(blankNotesState).setState({ [noteId]: true });
    notes.remove(noteId);
  } else {
    notes.put(noteId, note);
  }
  return null;
}

export function deleteNote(runtime: Runtime, noteId: string): void {
  runtime.getSingleton(blankNotesState).setState({ [noteId]: false });
  getCollection(runtime, notesCollection).remove(noteId);
}

import type { BackupCollection } from '../../features/backup/backupFormat';
import { notesCollection, type Note } from '../../features/notes/notesCollection';
import { favouritePlayersCollection } from '../../features/player/favouritePlayers';
import { settingsDocument } from '../../features/settings/settings';
import { tickOffsetsCollection } from '../../features/timers/tickOffsets';
import { timersCollection } from '../../features/timers/timersCollection';
import { levelGoalsCollection, todosCollection } from '../../features/todos/todoCollections';
import { overlayLayoutDocument } from '../../overlay/savedLayout';
import { calculatorHistoryDocument } from '../../tools/calculator/calculatorHistory';

function isNoteConflict(first: Note, second: Note): boolean {
  return first.title !== second.title || first.body !== second.body;
}

/** All user data. The Pro status and payment progress belong to the account, and stay out. */
export const BACKUP_COLLECTIONS: readonly BackupCollection[] = [
  { definition: notesCollection, label: 'Notes', isConflict: isNoteConflict },
  { definition: todosCollection, label: 'To-dos' },
  { definition: levelGoalsCollection, label: 'To-dos' },
  { definition: timersCollection, label: 'Timers' },
  { definition: favouritePlayersCollection, label: 'Favourites' },
  { definition: settingsDocument, label: 'Settings and history' },
  { definition: tickOffsetsCollection, label: 'Settings and history' },
  { definition: overlayLayoutDocument, label: 'Settings and history' },
  { definition: calculatorHistoryDocument, label: 'Settings and history' },
];

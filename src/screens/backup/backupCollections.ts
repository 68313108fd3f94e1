import type { BackupCollection } from '../../features/backup/backupFormat';
import { completedDiaryTasksCollection } from '../../features/diaries/diaryTasks';
import { favouriteRingsCollection } from '../../features/fairyRings/favouriteRings';
import {
  watchlistCollection,
  marketChoiceDocument,
  recentItemsCollection,
} from '../../features/market/marketData';
import { notesCollection, type Note } from '../../features/notes/notesCollection';
import { favouritePlayersCollection } from '../../features/player/favouritePlayers';
import { recentPlayersCollection } from '../../features/player/recentPlayers';
import { guidePositionsCollection } from '../../features/quests/guidePositions';
import { packedItemsCollection } from '../../features/quests/packedItems';
import { questStatesCollection } from '../../features/quests/questStates';
import { unlocksCollection } from '../../features/requirements/unlocks';
import { settingsDocument } from '../../features/settings/settings';
import { typedLevelsCollection } from '../../features/skills/typedLevels';
import { recentPresetsCollection } from '../../features/timers/recentPresets';
import { tickOffsetsCollection } from '../../features/timers/tickOffsets';
import { timersCollection } from '../../features/timers/timersCollection';
import { todosCollection, levelGoalsCollection } from '../../features/todos/todoCollections';
import { overlayLayoutDocument } from '../../overlay/savedLayout';
import { recentResultsDocument } from '../../search/recentResults';
import { calculatorHistoryDocument } from '../../tools/calculator/calculatorHistory';
import { clueTierDocument, recentCluesDocument } from '../../tools/clues/clueDocuments';
import { combatLevelEditsCollection } from '../../tools/combat/combatLevelEdits';
import { hiscoresPreferencesDocument } from '../../tools/hiscores/hiscoresPreferences';
import { readArticlesCollection } from '../../tools/news/readArticles';
import { wikiBookmarksCollection, recentWikiPagesCollection } from '../../tools/wiki/savedPages';
import { mapPreferencesDocument } from '../../tools/world-map/mapPreferences';

function isNoteConflict(first: Note, second: Note): boolean {
  return first.title !== second.title || first.body !== second.body;
}

function createGroup(
  label: string,
  definitions: BackupCollection['definition'][],
): BackupCollection[] {
  return definitions.map((definition) => ({ definition, label }));
}

/** All user data, except what belongs to the account: Pro, a payment, and unsent feedback. */
export const BACKUP_COLLECTIONS: readonly BackupCollection[] = [
  { definition: notesCollection, label: 'Notes', isConflict: isNoteConflict },
  ...createGroup('To-dos', [todosCollection, levelGoalsCollection]),
  ...createGroup('Timers', [timersCollection]),
  ...createGroup('Quest and diary progress', [
    questStatesCollection,
    guidePositionsCollection,
    packedItemsCollection,
    completedDiaryTasksCollection,
    unlocksCollection,
    typedLevelsCollection,
    combatLevelEditsCollection,
  ]),
  ...createGroup('Favourites and watchlist', [
    favouritePlayersCollection,
    favouriteRingsCollection,
    watchlistCollection,
    wikiBookmarksCollection,
  ]),
  {
    definition: settingsDocument,
    label: 'Settings',
    linkedFields: ['defaultPlayer', 'defaultMode'],
  },
  {
    definition: overlayLayoutDocument,
    label: 'Settings',
    linkedFields: ['windows', 'closedWindows'],
  },
  ...createGroup('Settings', [
    tickOffsetsCollection,
    marketChoiceDocument,
    mapPreferencesDocument,
    clueTierDocument,
    hiscoresPreferencesDocument,
  ]),
  ...createGroup('History', [
    calculatorHistoryDocument,
    recentResultsDocument,
    recentPresetsCollection,
    recentPlayersCollection,
    recentItemsCollection,
    recentCluesDocument,
    recentWikiPagesCollection,
    readArticlesCollection,
  ]),
];

import { getClueTierLabel, getClueTitle } from '../features/clues/clueLabels';
import { createSharedClueSearch } from '../features/clues/useClueSearch';
import { createDiaryTierSearch, getDiaryTierName } from '../features/diaries/diaries';
import { createFairyRingSearch } from '../features/fairyRings/fairyRingSearch';
import { describePlace, type MapPlace } from '../features/map/mapPlaces';
import { createMapPlaceSearch } from '../features/map/mapPlaceSearch';
import { getMapRoute } from '../features/map/mapRoute';
import { createNoteSearch, summarizeNote } from '../features/notes/noteSearch';
import { notesCollection } from '../features/notes/notesCollection';
import { createQuestSearch, QUEST_DIFFICULTY_NAMES } from '../features/quests/quests';
import { createTextSearch } from '../features/search/textSearch';
import { createSkillActionSearch } from '../features/skills/skillActions';
import { getCollection } from '../features/storage/collection';
import { createTimerPresetSearch } from '../features/timers/timerPresets';
import { formatDuration } from '../game/duration';
import { formatCount, formatNumber } from '../game/quantity';
import { getSkillName } from '../game/skills';
import type { Runtime } from '../services/runtime';
import { TOOLS } from '../tools/toolRegistry';
import type { SearchResult, SearchSource } from './SearchResult';

export const MAX_RESULTS_PER_SOURCE = 4;

type RecordSearch<Entry> = ((query: string) => Entry[]) & Pick<SearchSource, 'warmUp'>;

function createSource<Entry>(
  searchRecords: RecordSearch<Entry>,
  toResult: (record: Entry, query: string) => SearchResult,
): SearchSource {
  return {
    warmUp: searchRecords.warmUp,
    findResults: (query) =>
      searchRecords(query)
        .slice(0, MAX_RESULTS_PER_SOURCE)
        .map((record) => toResult(record, query)),
  };
}

function createToolSource(): SearchSource {
  return createSource(
    createTextSearch(TOOLS, ({ id, title, shortTitle = '' }) => ({
      name: title,
      keywords: `${id} ${shortTitle}`,
    })),
    ({ id, title, shortTitle }) => ({
      title,
      subtitle: 'Tool',
      aliases: [shortTitle ?? id],
      route: { toolId: id },
      isTransient: true,
    }),
  );
}

function createFairyRingSource(runtime: Runtime): SearchSource {
  return createSource(runtime.getSingleton(createFairyRingSearch), ({ code, name, tags = [] }) => ({
    title: name,
    subtitle: ['Fairy ring', ...tags].join(' · '),
    answer: { text: code },
    aliases: [code, ...tags],
    route: { toolId: 'fairy-rings', params: { code } },
  }));
}

function createQuestSource(runtime: Runtime): SearchSource {
  return createSource(runtime.getSingleton(createQuestSearch), (quest) => ({
    title: quest.name,
    subtitle: `${QUEST_DIFFICULTY_NAMES[quest.difficulty]} ${quest.type} · ${quest.isMembers ? 'Members' : 'Free'}`,
    answer: quest.questPoints > 0 ? { text: `${quest.questPoints} QP` } : undefined,
    route: { toolId: 'quests', params: { questId: quest.id } },
  }));
}

function createTimerPresetSource(runtime: Runtime): SearchSource {
  return createSource(runtime.getSingleton(createTimerPresetSearch), (preset) => ({
    title: preset.name,
    subtitle: `Timer · ${preset.group}`,
    answer: { text: formatDuration(preset.durationSeconds) },
    route: { toolId: 'timers', params: { presetId: preset.id } },
  }));
}

function createDiarySource(runtime: Runtime): SearchSource {
  return createSource(runtime.getSingleton(createDiaryTierSearch), (tier) => ({
    title: `${getDiaryTierName(tier)} diary`,
    subtitle: `${formatCount(tier.tasks.length, 'task')} · ${tier.rewards.itemName}`,
    route: { toolId: 'diaries', params: { tierId: tier.id } },
  }));
}

function createNoteSource(runtime: Runtime): SearchSource {
  const source = createSource(runtime.getSingleton(createNoteSearch), ({ id, value }, query) => {
    const { heading, excerpt } = summarizeNote(value, query);
    // A recent result would outlive the note's deletion.
    return {
      title: heading,
      subtitle: excerpt || 'Note',
      route: { toolId: 'notepad', params: { noteId: id } },
      isTransient: true,
    };
  });
  return { ...source, subscribe: getCollection(runtime, notesCollection).subscribe };
}

function createPlaceSource(runtime: Runtime): SearchSource {
  const searchPlaces: RecordSearch<MapPlace> = runtime.getSingleton(createMapPlaceSearch);
  function findDistinctPlaces(query: string): MapPlace[] {
    // The ring source lists the rings, and neighbouring spots of one kind would be identical rows.
    const places = searchPlaces(query).filter(({ category }) => category !== 'fairyRing');
    return places.filter(
      ({ name, detail }, index) =>
        name !== places[index - 1]?.name || detail !== places[index - 1]?.detail,
    );
  }
  const searchOtherPlaces = Object.assign(findDistinctPlaces, { warmUp: searchPlaces.warmUp });
  return createSource(searchOtherPlaces, (place) => ({
    title: place.name,
    subtitle: describePlace(runtime, place),
    route: getMapRoute(place.point, place.name),
  }));
}

function createClueSource(runtime: Runtime): SearchSource {
  return createSource(runtime.getSingleton(createSharedClueSearch), (clue) => ({
    title: getClueTitle(clue),
    subtitle: `${getClueTierLabel(clue)} clue · ${clue.solution}`,
    aliases: clue.text === undefined ? [] : [clue.text],
    route: { toolId: 'clues', params: { clueId: clue.id } },
  }));
}

function createSkillActionSource(runtime: Runtime): SearchSource {
  return createSource(
    runtime.getSingleton(createSkillActionSearch),
    ({ id, name, skillId, level, xp }) => ({
      title: name,
      subtitle: `Level ${level} ${getSkillName(skillId)}`,
      answer: { text: `${formatNumber(xp, 1)} XP` },
      icon: { skillId },
      route: { toolId: 'skills', params: { skillId, actionId: id } },
    }),
  );
}

/** In order of priority among equally good matches, which is also the order of indexing. */
export const SEARCH_SOURCE_FACTORIES: ((runtime: Runtime) => SearchSource)[] = [
  createToolSource,
  createFairyRingSource,
  createQuestSource,
  createTimerPresetSource,
  createDiarySource,
  createNoteSource,
  createPlaceSource,
  createClueSource,
  createSkillActionSource,
];

import { useMemo } from 'react';
import {
  fairyRingsContent,
  type FairyRing,
  type FairyRingSequence,
} from '../../features/fairyRings/fairyRings';
import { createFairyRingSearch } from '../../features/fairyRings/fairyRingSearch';
import { favouriteRingsCollection } from '../../features/fairyRings/favouriteRings';
import { createTextSearch } from '../../features/search/textSearch';
import { useRecords } from '../../features/storage/storageHooks';
import { useRuntime, type Runtime } from '../../services/runtime';
import { matchesDials } from './dialCodes';
import { isFiltering, type RingFilter } from './ringFilter';

export type RingEntry = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'ring'; ring: FairyRing }
  | { type: 'sequence'; sequence: FairyRingSequence }
);

function createSequenceSearch(runtime: Runtime): (query: string) => FairyRingSequence[] {
  return createTextSearch(runtime.getSingleton(fairyRingsContent).sequences, ({ name }) => ({
    name,
  }));
}

function listEntries(
  rings: readonly FairyRing[],
  sequences: readonly FairyRingSequence[] = [],
): RingEntry[] {
  return [
    ...rings.map((ring): RingEntry => ({ type: 'ring', key: ring.code, ring })),
    ...sequences.map((sequence): RingEntry => ({ type: 'sequence', key: sequence.name, sequence })),
  ];
}

function listMatches(runtime: Runtime, { query, dials }: RingFilter): RingEntry[] {
  if (query.trim() === '') {
    const { records } = runtime.getSingleton(fairyRingsContent);
    return listEntries(records.filter(({ code }) => matchesDials(code, dials)));
  }
  return listEntries(
    runtime.getSingleton(createFairyRingSearch)(query),
    runtime.getSingleton(createSequenceSearch)(query),
  );
}

/** The rows of the list: the matches of `filter`, or else every ring with the favourites first. */
export function useRingEntries(filter: RingFilter, hasHeadings: boolean): RingEntry[] {
  const runtime = useRuntime();
  const favouriteRecords = useRecords(favouriteRingsCollection);

  return useMemo(() => {
    if (isFiltering(filter)) return listMatches(runtime, filter);
    const { records, sequences } = runtime.getSingleton(fairyRingsContent);
    const favouriteCodes = new Set(favouriteRecords.map(({ id }) => id));
    const favourites = records.filter(({ code }) => favouriteCodes.has(code));
    const others = records.filter(({ code }) => !favouriteCodes.has(code));
    const sections = [
      { title: 'Favourites', entries: listEntries(favourites) },
      {
        title: favourites.length > 0 ? 'Other rings' : 'All rings',
        entries: listEntries(others, sequences),
      },
    ];
    return sections.flatMap(({ title, entries }): RingEntry[] =>
      hasHeadings && entries.length > 0
        ? [{ type: 'heading', key: title, title }, ...entries]
        : entries,
    );
  }, [runtime, filter, favouriteRecords, hasHeadings]);
}

import type { Runtime } from '../../services/runtime';
import { searchWithPlaceSlang } from '../map/placeSlang';
import { MAX_QUERY_LENGTH, normalizeSearchText } from '../search/normalizeSearchText';
import { createTextSearch, type TextSearch } from '../search/textSearch';
import { fairyRingsContent, type FairyRing } from './fairyRings';

/** Turns `b j s` and `B-J-S` into `BJS`. */
export function normalizeRingCode(text: string): string {
  return normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH)).replaceAll(' ', '').toUpperCase();
}

/** A singleton factory. Rings whose code starts with the query come before matches of name and tags. */
export function createFairyRingSearch(runtime: Runtime): TextSearch<FairyRing> {
  const rings = runtime.getSingleton(fairyRingsContent).records;
  const searchText = createTextSearch(rings, ({ code, name, tags = [] }) => ({
    name,
    keywords: [code, ...tags].join(' '),
  }));

  function searchRings(query: string): FairyRing[] {
    const codePrefix = normalizeRingCode(query);
    if (codePrefix === '') return [];
    const codeMatches = rings.filter(({ code }) => code.startsWith(codePrefix));
    return [...new Set([...codeMatches, ...searchWithPlaceSlang(searchText, query)])];
  }

  return Object.assign(searchRings, { warmUp: searchText.warmUp });
}

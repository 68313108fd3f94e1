import MiniSearch from 'minisearch';
import { MAX_QUERY_LENGTH, normalizeSearchText } from './normalizeSearchText';

const MIN_FUZZY_TERM_LENGTH = 4;
const MAX_EDIT_DISTANCE_RATIO = 0.25;

export interface SearchableText {
  name: string;
  /** Further words that find the record, with a lower rank than its name. */
  keywords?: string;
}

/** 0 for the exact name, 1 for a name that starts with the query, otherwise 2. */
function getMatchTier(name: string, query: string): number {
  if (name === query) return 0;
  return name.startsWith(query) ? 1 : 2;
}

/**
 * Creates a search by name for a list of up to a few thousand records: word prefixes in any order,
 * and typos when nothing else matches. It returns records best first, and none for an empty query.
 */
export function createTextSearch<Entry>(
  records: readonly Entry[],
  getText: (record: Entry) => SearchableText,
): (query: string) => Entry[] {
  const documents = records.map((record, id) => {
    const { name, keywords = '' } = getText(record);
    return { id, record, name: normalizeSearchText(name), keywords: normalizeSearchText(keywords) };
  });
  const index = new MiniSearch({
    fields: ['name', 'keywords'],
    tokenize: (text) => text.split(' '),
    searchOptions: { prefix: true, combineWith: 'AND', boost: { name: 3 } },
  });
  index.addAll(documents);

  return (text) => {
    const query = normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH));
    if (query === '') return [];
    let results = index.search(query);
    if (results.length === 0) {
      results = index.search(query, {
        fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && MAX_EDIT_DISTANCE_RATIO,
      });
    }
    return results
      .flatMap(({ id }) => documents[id as number] ?? [])
      .sort((first, second) => getMatchTier(first.name, query) - getMatchTier(second.name, query))
      .map(({ record }) => record);
  };
}

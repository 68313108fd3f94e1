import { createChunkedTask } from './chunkedTask';
import { MAX_QUERY_LENGTH, normalizeSearchText } from './normalizeSearchText';
import { createWordIndex } from './wordIndex';

const NAME_BOOST = 3;

export interface SearchableText {
  name: string;
  /** Further words that find the record, with a lower rank than its name. */
  keywords?: string;
}

export interface TextSearch<Entry> {
  (query: string): Entry[];
  /** Builds the index in chunks. Without it, the first query builds what remains at once. */
  warmUp: () => Promise<void>;
}

/** 0 for the exact name, 1 for a name that starts with the query, otherwise 2. */
function getMatchTier(name: string, query: string): number {
  if (name === query) return 0;
  return name.startsWith(query) ? 1 : 2;
}

/**
 * Creates a search by name for a list of up to a few thousand records: word prefixes in any order,
 * and typos. It returns records best first, and none for an empty query.
 */
export function createTextSearch<Entry>(
  records: readonly Entry[],
  getText: (record: Entry) => SearchableText,
): TextSearch<Entry> {
  const index = createWordIndex(['name', 'keywords']);
  const documents: { record: Entry; name: string }[] = [];
  const indexing = createChunkedTask(records, (record, id) => {
    const text = getText(record);
    const name = normalizeSearchText(text.name);
    documents.push({ record, name });
    index.add({ id, name, keywords: normalizeSearchText(text.keywords ?? '') });
  });

  function searchRecords(text: string): Entry[] {
    const query = normalizeSearchText(text.slice(0, MAX_QUERY_LENGTH));
    if (query === '') return [];
    indexing.complete();
    return index
      .search(query.split(' '), { boost: { name: NAME_BOOST } })
      .flatMap(({ id }) => documents[id as number] ?? [])
      .sort((first, second) => getMatchTier(first.name, query) - getMatchTier(second.name, query))
      .map(({ record }) => record);
  }

  return Object.assign(searchRecords, { warmUp: indexing.completeInChunks });
}

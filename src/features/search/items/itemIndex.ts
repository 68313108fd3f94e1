import SearchableMap from 'minisearch/SearchableMap';
import { createChunkedTask, type ChunkedTask } from '../chunkedTask';
import { createVocabulary } from '../vocabulary';
import { createItemDocument, getInitials, splitItemWords, type NamedItem } from './itemDocument';
import type { ItemTables } from './itemTables';
import { searchItemDocuments } from './searchItemDocuments';

/** A record of `content/item-aliases.json`. */
export interface ItemAlias {
  alias: string;
  itemId: number;
}

export interface ItemIndex<Item> {
  /** Must finish before `search` can find every item. */
  indexing: ChunkedTask;
  /** Returns items best first, and none for an empty query. */
  search: (query: string) => Item[];
}

function appendValue<Key, Value>(
  map: { get: (key: Key) => Value[] | undefined; set: (key: Key, values: Value[]) => unknown },
  key: Key,
  value: Value,
): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

export function createItemIndex<Item extends NamedItem>(
  items: readonly Item[],
  aliases: readonly ItemAlias[],
): ItemIndex<Item> {
  const aliasesByItemId = new Map<number, string[]>();
  for (const { itemId, alias } of aliases) appendValue(aliasesByItemId, itemId, alias);

  const tables: ItemTables<Item> = {
    vocabulary: createVocabulary(),
    byWord: new Map(),
    byJoinedName: new SearchableMap(),
    byInitials: new Map(),
  };

  const indexing = createChunkedTask(items, (item) => {
    const itemAliases = aliasesByItemId.get(item.id) ?? [];
    const document = createItemDocument(item, itemAliases.length > 0);
    for (const word of document.words) {
      tables.vocabulary.add(word);
      appendValue(tables.byWord, word, document);
    }
    for (const words of [document.words, ...itemAliases.map(splitItemWords)]) {
      appendValue(tables.byJoinedName, words.join(''), document);
    }
    for (const initials of getInitials(document)) {
      appendValue(tables.byInitials, initials, document);
    }
  });

  return {
    indexing,
    search: (query) => searchItemDocuments(tables, query).map(({ item }) => item),
  };
}

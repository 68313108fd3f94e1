import bundledAliases from '../../../content/item-aliases.json';
import { createItemIndex } from './items/itemIndex';
import type { NamedItem } from './items/itemDocument';

/** Builds the whole index at once, with the bundled aliases. The search returns items best first. */
export function createItemSearch<Item extends NamedItem>(
  items: readonly Item[],
): (query: string) => Item[] {
  const { indexing, search } = createItemIndex(items, bundledAliases.records);
  indexing.complete();
  return search;
}

import { normalizeSearchText } from '../normalizeSearchText';
import { COMPOUND_WORD_INITIALS } from './slangWords';

export interface NamedItem {
  id: number;
  name: string;
}

export interface ItemDocument<Item extends NamedItem = NamedItem> {
  item: Item;
  words: string[];
  /** The number of words before the first bracket: 2 for "Prayer potion(4)". */
  baseWordCount: number;
  /** The number that ends a name such as "Prayer potion(4)", otherwise 0. */
  chargeCount: number;
  /** An item with an alias is one that players often look for. */
  hasAlias: boolean;
}

/** Plus signs are spelt out, because they alone distinguish "Antidote+" from "Antidote++". */
export function splitItemWords(text: string): string[] {
  const latinText = text.replace(/[éÉ]/g, 'e').replace(/ ?\+/g, 'plus');
  const normalizedText = normalizeSearchText(latinText);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

export function createItemDocument<Item extends NamedItem>(
  item: Item,
  hasAlias: boolean,
): ItemDocument<Item> {
  const words = splitItemWords(item.name);
  const bracketIndex = item.name.indexOf('(');
  if (bracketIndex < 0) {
    return { item, words, baseWordCount: words.length, chargeCount: 0, hasAlias };
  }
  const baseWordCount = splitItemWords(item.name.slice(0, bracketIndex)).length;
  return { item, words, baseWordCount, chargeCount: Number(words.at(-1)) || 0, hasAlias };
}

/** The initials of the name, of its words before the brackets, and of the parts of those words. */
export function getInitials({ words, baseWordCount }: ItemDocument): string[] {
  const initials = words.map((word) => word.charAt(0)).join('');
  const compoundInitials = words
    .slice(0, baseWordCount)
    .map((word) => COMPOUND_WORD_INITIALS.get(word) ?? word.charAt(0))
    .join('');
  return [...new Set([initials, initials.slice(0, baseWordCount), compoundInitials])].filter(
    ({ length }) => length > 1,
  );
}

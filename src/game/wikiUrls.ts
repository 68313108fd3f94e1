export const WIKI_ORIGIN = 'https://oldschool.runescape.wiki';

export function getWikiArticleUrl(title: string): string {
  // A slash separates a subpage, as in "Dragon Slayer I/Quick guide", and stays literal.
  const path = title.replaceAll(' ', '_').split('/').map(encodeURIComponent).join('/');
  return `${WIKI_ORIGIN}/w/${path.replaceAll("'", '%27')}`;
}

export function getWikiSearchUrl(query: string): string {
  return `${WIKI_ORIGIN}/w/Special:Search?${new URLSearchParams({ search: query }).toString()}`;
}

export function getWikiItemUrl(itemId: number, itemName: string): string {
  const query = new URLSearchParams({ type: 'item', id: String(itemId), name: itemName });
  return `${WIKI_ORIGIN}/w/Special:Lookup?${query.toString()}`;
}

/** Longer queries are cut here, so that a large paste costs no more than a sentence. */
export const MAX_QUERY_LENGTH = 200;

/** Lower-case words separated by single spaces. Apostrophes are dropped: "Cook's" is "cooks". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Shortens `text` to `maxLength` UTF-16 units, ellipsis included, without splitting an emoji. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

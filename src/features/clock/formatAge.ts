import { formatCount } from '../../game/quantity';

/** "just now", "2 min ago", "3 h ago" or "4 days ago". Every price row calls it; luxon is too slow. */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}

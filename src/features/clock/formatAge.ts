import { Duration } from 'luxon';
import { formatCount } from '../../game/quantity';

/** "just now", "2 min ago", "3 h ago" or "4 days ago". */
export function formatAge(ageMs: number): string {
  const age = Duration.fromMillis(ageMs);
  const minutes = Math.floor(age.as('minutes'));
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(age.as('hours'));
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(age.as('days')), 'day')} ago`;
}

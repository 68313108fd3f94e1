// Stored times come from PostgreSQL's clock, which all instances share.
import { sql, type RawBuilder } from 'kysely';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export const NOW = sql<Date>`now()`;

export function getTimeAfter(delaySeconds: number | RawBuilder<number>): RawBuilder<Date> {
  return sql`now() + make_interval(secs => ${delaySeconds})`;
}

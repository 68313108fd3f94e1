import { DateTime } from 'luxon';

/** In UTC: the feed's times are midnight GMT, which is the previous day in the Americas. */
export function formatArticleDate(publishedAtMs: number): string {
  return DateTime.fromMillis(publishedAtMs, { zone: 'utc', locale: 'en-US' }).toFormat(
    'd MMM yyyy',
  );
}

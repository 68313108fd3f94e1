import { SESSION_LIFETIME_SECONDS } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { getTimeAfter, NOW } from './time';

export async function deleteExpiredRows({ database }: ServerDependencies): Promise<void> {
  for (const table of ['sessions', 'sign_in_codes', 'rate_limits'] as const) {
    await database.deleteFrom(table).where('expires_at', '<=', NOW).execute();
  }
  // An anonymous user has exactly one session.
  await database
    .deleteFrom('users')
    .where('email', 'is', null)
    .where('created_at', '<=', getTimeAfter(-SESSION_LIFETIME_SECONDS))
    .execute();
  // An expired picture stays as the fallback for an upstream outage.
  await database
    .deleteFrom('images')
    .where('png', 'is', null)
    .where('expires_at', '<=', NOW)
    .execute();
}

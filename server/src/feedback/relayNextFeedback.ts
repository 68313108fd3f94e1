import { sql } from 'kysely';
import { FEEDBACK_SUBJECTS } from '../../../src/services/backendContract';
import { getTimeAfter, MINUTE_SECONDS, NOW } from '../database/time';
import type { ServerDependencies } from '../dependencies';

/** The retry delay doubles from 1 minute to 64 minutes. Retries never end. */
const MAX_DOUBLING_COUNT = 6;

/** Sends one due message and deletes it. Resolves to false when none is due. */
export async function relayNextFeedback({
  database,
  mailer,
  feedbackRecipient,
}: ServerDependencies): Promise<boolean> {
  const dueFeedbackId = database
    .selectFrom('feedback')
    .select('id')
    .where('next_attempt_at', '<=', NOW)
    .orderBy('next_attempt_at')
    .limit(1)
    .forUpdate()
    .skipLocked();
  const retryDelaySeconds = sql<number>`${MINUTE_SECONDS} * 2 ^ least(attempt_count, ${MAX_DOUBLING_COUNT})`;
  // Scheduling the retry first claims the row for this instance, and also covers a crash.
  const feedback = await database
    .updateTable('feedback')
    .set({
      attempt_count: sql`attempt_count + 1`,
      next_attempt_at: getTimeAfter(retryDelaySeconds),
    })
    .where('id', '=', dueFeedbackId)
    .returningAll()
    .executeTakeFirst();
  if (feedback === undefined) return false;

  await mailer.sendMail({
    recipient: feedbackRecipient,
    replyAddress: feedback.reply_address ?? undefined,
    subject: FEEDBACK_SUBJECTS[feedback.kind],
    text: feedback.body,
  });
  await database.deleteFrom('feedback').where('id', '=', feedback.id).execute();
  return true;
}

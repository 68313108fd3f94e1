import { randomInt, timingSafeEqual } from 'node:crypto';
import { sql } from 'kysely';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../src/services/backendContract';
import { getTimeAfter, MINUTE_SECONDS, NOW } from '../database/time';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { computeKeyedHash } from '../keyedHash';

const MAX_ATTEMPT_COUNT = 5;

function formatMailText(code: string): string {
  return [
    `Your Runeside code is ${code}.`,
    `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
    'If you didn’t ask for it, you can ignore this e-mail.',
  ].join('\n\n');
}

function createExpiredCodeError(): ApiError {
  return new ApiError('CODE_EXPIRED', 'email has no valid sign-in code');
}

/** Replaces the previous code of `email`. It never reads `users`, so it reveals no account. */
export async function sendSignInCode(
  { database, hashSecret, mailer }: ServerDependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeColumns = {
    code_hash: computeKeyedHash(hashSecret, email, code),
    attempt_count: 0,
    expires_at: getTimeAfter(SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_SECONDS),
  };
  await database
    .insertInto('sign_in_codes')
    .values({ email_hash: computeKeyedHash(hashSecret, email), ...codeColumns })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(codeColumns))
    .execute();
  try {
    const subject = `${code} is your Runeside code`;
    await mailer.sendMail({ recipient: email, subject, text: formatMailText(code) });
  } catch (cause) {
    throw new ApiError('MAIL_UNAVAILABLE', 'The SMTP server did not accept the mail', { cause });
  }
}

/** Deletes the code of `email` if it equals `code`, and throws otherwise. */
export async function redeemSignInCode(
  { database, hashSecret }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = computeKeyedHash(hashSecret, email);
  // The attempt is counted before the comparison, so concurrent requests cannot exceed the limit.
  const { code_hash: codeHash } = await database
    .updateTable('sign_in_codes')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('email_hash', '=', emailHash)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', NOW)
    .returning('code_hash')
    .executeTakeFirstOrThrow(createExpiredCodeError);
  if (!timingSafeEqual(codeHash, computeKeyedHash(hashSecret, email, code))) {
    throw new ApiError('CODE_INCORRECT', 'code does not match the latest code sent to email');
  }
  // Of concurrent correct attempts, only one deletes the row.
  await database
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', emailHash)
    .where('code_hash', '=', codeHash)
    .returning('email_hash')
    .executeTakeFirstOrThrow(createExpiredCodeError);
}

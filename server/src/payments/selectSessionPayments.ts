import type { SelectQueryBuilder } from 'kysely';
import { selectValidSession } from '../auth/sessions';
import type { Database, Tables } from '../database/schema';
import type { PaymentStatus } from './PaymentGateway';

/** The payment columns are null in the single row of a user without payments. */
export interface SessionPaymentRow {
  userId: string;
  paymentId: string | null;
  status: PaymentStatus | null;
  createdAt: Date | null;
}

/** Authenticates and reads in one round trip. An invalid session has no rows. */
export function selectSessionPayments(
  database: Database,
  tokenHash: Buffer,
): SelectQueryBuilder<Tables, 'sessions', SessionPaymentRow> {
  return selectValidSession(database, tokenHash)
    .leftJoin('payments', 'payments.user_id', 'sessions.user_id')
    .select([
      'sessions.user_id as userId',
      'payments.id as paymentId',
      'payments.status',
      'payments.created_at as createdAt',
    ]);
}

import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Tables } from '../database/schema';
import { DAY_SECONDS, getTimeAfter, MINUTE_SECONDS, NOW } from '../database/time';
import type { ServerDependencies } from '../dependencies';
import type { PaymentStatus } from './PaymentGateway';

export const UNSETTLED_SYNC_INTERVAL_SECONDS = 10 * MINUTE_SECONDS;
const PAID_SYNC_INTERVAL_SECONDS = 7 * DAY_SECONDS;
/** How long a paid payment is checked for a refund or dispute whose notification was lost. */
const REVERSAL_PERIOD_MS = 180 * DAY_SECONDS * 1000;

type Payment = Selectable<Tables['payments']>;

export function isUnsettled(status: PaymentStatus | null): boolean {
  return status === 'OPEN' || status === 'PENDING';
}

/**
 * Keeps the later of the stored status and `status`, in the order of the `payment_status` enum.
 * The result therefore does not depend on the order, repetition or concurrency of calls.
 */
function advanceStatus(
  database: Database,
  paymentId: string,
  status: PaymentStatus,
): Promise<Payment> {
  const isPaidAfterDeletion = sql`user_id is null and status < 'PAID' and ${status} = 'PAID'`;
  return database
    .updateTable('payments')
    .set({
      status: sql`greatest(status, ${status}::payment_status)`,
      is_refund_due: sql`is_refund_due or (${isPaidAfterDeletion})`,
    })
    .where('id', '=', paymentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function getNextSyncTime({ status, created_at: createdAt }: Payment): RawBuilder<Date> | null {
  if (isUnsettled(status)) return getTimeAfter(UNSETTLED_SYNC_INTERVAL_SECONDS);
  const isReversible = status === 'PAID' && Date.now() - createdAt.getTime() < REVERSAL_PERIOD_MS;
  return isReversible ? getTimeAfter(PAID_SYNC_INTERVAL_SECONDS) : null;
}

/** Stores the gateway's current status of a stored payment. It is safe to repeat after a failure. */
export async function syncPayment(
  { database, paymentGateway }: ServerDependencies,
  paymentId: string,
): Promise<void> {
  const gatewayStatus = await paymentGateway.getPaymentStatus(paymentId);
  let payment = await advanceStatus(database, paymentId, gatewayStatus);
  if (payment.status === 'PAID' && payment.is_refund_due) {
    await paymentGateway.refundPayment(paymentId);
    payment = await advanceStatus(database, paymentId, 'REFUNDED');
  }
  await database
    .updateTable('payments')
    .set({ next_sync_at: getNextSyncTime(payment) })
    .where('id', '=', paymentId)
    .execute();
}

/** Recovers a lost notification. Resolves to false when no payment is due. */
export async function syncNextDuePayment(dependencies: ServerDependencies): Promise<boolean> {
  const { database } = dependencies;
  const duePaymentId = database
    .selectFrom('payments')
    .select('id')
    .where('next_sync_at', '<=', NOW)
    .orderBy('next_sync_at')
    .limit(1)
    .forUpdate()
    .skipLocked();
  // Postponing the row claims it for this instance, and is also the retry delay after a failure.
  const payment = await database
    .updateTable('payments')
    .set({ next_sync_at: getTimeAfter(UNSETTLED_SYNC_INTERVAL_SECONDS) })
    .where('id', '=', duePaymentId)
    .returning('id')
    .executeTakeFirst();
  if (payment !== undefined) await syncPayment(dependencies, payment.id);
  return payment !== undefined;
}

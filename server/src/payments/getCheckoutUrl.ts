import type { Database } from '../database/schema';
import { getTimeAfter } from '../database/time';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { PaymentStatus } from './PaymentGateway';
import { isUnsettled, syncPayment, UNSETTLED_SYNC_INTERVAL_SECONDS } from './syncPayment';

interface CurrentPayment {
  id: string;
  status: PaymentStatus;
  checkout_url: string;
}

/** The index `payments_one_current_per_user` allows at most one such row. */
function findCurrentPayment(
  database: Database,
  userId: string,
): Promise<CurrentPayment | undefined> {
  return database
    .selectFrom('payments')
    .select(['id', 'status', 'checkout_url'])
    .where('user_id', '=', userId)
    .where('status', 'in', ['OPEN', 'PENDING', 'PAID'])
    .executeTakeFirst();
}

/** Of concurrent calls one insert succeeds. The other checkouts expire with their URLs undisclosed. */
async function createPayment(
  { database, paymentGateway }: ServerDependencies,
  userId: string,
): Promise<void> {
  const { paymentId, checkoutUrl } = await paymentGateway.createCheckout(userId);
  await database
    .insertInto('payments')
    .values({
      id: paymentId,
      user_id: userId,
      checkout_url: checkoutUrl,
      next_sync_at: getTimeAfter(UNSETTLED_SYNC_INTERVAL_SECONDS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Resolves to the user's one open checkout, creating it if necessary. */
export async function getCheckoutUrl(
  dependencies: ServerDependencies,
  userId: string,
): Promise<string> {
  const { database } = dependencies;
  let payment = await findCurrentPayment(database, userId);
  if (payment !== undefined && isUnsettled(payment.status)) {
    // The checkout can have been paid, or have expired, without a notification.
    await syncPayment(dependencies, payment.id);
    payment = await findCurrentPayment(database, userId);
  }
  if (payment === undefined) {
    await createPayment(dependencies, userId);
    payment = await findCurrentPayment(database, userId);
  }
  if (payment === undefined) throw new Error(`The new checkout of user ${userId} is not open`);
  if (payment.status !== 'OPEN') {
    throw new ApiError('ALREADY_PURCHASED', `The user has a payment in status ${payment.status}`);
  }
  return payment.checkout_url;
}

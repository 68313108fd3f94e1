import type { FastifyInstance } from 'fastify';
import type {
  Entitlement,
  EntitlementList,
  EntitlementStatus,
} from '../../../src/services/EntitlementApi';
import { createInvalidSessionError, getTokenHash } from '../auth/sessions';
import type { ServerDependencies } from '../dependencies';
import { consumeRateLimit } from '../rateLimits';
import type { PaymentStatus } from './PaymentGateway';
import { selectSessionPayments, type SessionPaymentRow } from './selectSessionPayments';
import { isUnsettled, syncPayment } from './syncPayment';

/** An entitlement is derived from its payment, so the two cannot disagree. */
const ENTITLEMENT_STATUSES: Partial<Record<PaymentStatus, EntitlementStatus>> = {
  PENDING: 'pending',
  PAID: 'active',
  REFUNDED: 'refunded',
};

function toEntitlements(row: SessionPaymentRow): Entitlement[] {
  const { userId, paymentId, createdAt } = row;
  const status = row.status && ENTITLEMENT_STATUSES[row.status];
  if (!status || paymentId === null || createdAt === null) return [];
  return [{ userId, product: 'pro', status, paymentId, createdAt: createdAt.toISOString() }];
}

export function registerEntitlementRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  app.get('/entitlements', async (request, reply): Promise<EntitlementList> => {
    const query = selectSessionPayments(dependencies.database, getTokenHash(request));
    let rows = await query.execute();

    // The buyer is often back in the app before the notification, and that can also be lost.
    const unsettledRow = rows.find(({ status }) => isUnsettled(status));
    if (unsettledRow?.paymentId) {
      await consumeRateLimit(dependencies, 'gatewayChecksPerUser', unsettledRow.userId);
      await syncPayment(dependencies, unsettledRow.paymentId);
      rows = await query.execute();
    }

    if (rows[0] === undefined) throw createInvalidSessionError();
    reply.header('cache-control', 'no-store');
    return {
      userId: rows[0].userId,
      entitlements: rows.flatMap(toEntitlements),
      hasOpenCheckout: rows.some(({ status }) => status === 'OPEN'),
    };
  });
}

import type { IncomingHttpHeaders } from 'node:http';
import type { Price } from '../../../src/services/EntitlementApi';

/** OPEN: the checkout can be paid. PENDING: the buyer has paid by a method that settles later. */
export type PaymentStatus = 'OPEN' | 'PENDING' | 'REJECTED' | 'PAID' | 'REFUNDED';

interface Checkout {
  paymentId: string;
  checkoutUrl: string;
}

export interface PaymentGateway {
  getPrice(): Promise<Price>;
  createCheckout(userId: string): Promise<Checkout>;
  getPaymentStatus(paymentId: string): Promise<PaymentStatus>;
  /** Refunds the whole amount. A repeated call refunds nothing more. */
  refundPayment(paymentId: string): Promise<void>;
  /**
   * Resolves to the id of the payment that a notification concerns, or null when it concerns none.
   * Rejects with an `ApiError` of code `INVALID_SIGNATURE` unless the gateway signed `rawBody`.
   */
  parseNotification(rawBody: Buffer, headers: IncomingHttpHeaders): Promise<string | null>;
}

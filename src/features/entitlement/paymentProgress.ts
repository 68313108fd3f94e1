import { mixed, object } from 'yup';
import { defineDocument } from '../storage/document';

const PAYMENT_STAGES = ['none', 'checkoutOpen', 'pending'] as const;
export type PaymentStage = (typeof PAYMENT_STAGES)[number];

/**
 * Stored before the checkout opens, so that the next launch completes a purchase during which the
 * process was killed. A backup file never contains it.
 */
export const paymentProgressDocument = defineDocument<{ stage: PaymentStage }>({
  name: 'payment-progress',
  version: 1,
  schema: object({ stage: mixed<PaymentStage>().oneOf(PAYMENT_STAGES).required() }).required(),
  defaultValue: { stage: 'none' },
});

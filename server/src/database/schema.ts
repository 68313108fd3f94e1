import type { Generated, Kysely } from 'kysely';
import type { FeedbackKind } from '../../../src/services/backendContract';
import type { PaymentStatus } from '../payments/PaymentGateway';

export interface Tables {
  users: {
    id: Generated<string>;
    /** Null for an anonymous user. */
    email: string | null;
    created_at: Generated<Date>;
  };
  sessions: { token_hash: Buffer; user_id: string; expires_at: Date };
  sign_in_codes: { email_hash: Buffer; code_hash: Buffer; attempt_count: number; expires_at: Date };
  rate_limits: { key_hash: Buffer; request_count: number; expires_at: Date };
  payments: {
    /** The gateway's id. */
    id: string;
    /** Null after the account was deleted. */
    user_id: string | null;
    status: Generated<PaymentStatus>;
    checkout_url: string;
    /** True when the payment became PAID after its account was deleted. */
    is_refund_due: Generated<boolean>;
    /** When the background job next asks the gateway. Null once the status is final. */
    next_sync_at: Date | null;
    created_at: Generated<Date>;
  };
  /** Messages that are not relayed yet. */
  feedback: {
    id: Generated<string>;
    kind: FeedbackKind;
    body: string;
    reply_address: string | null;
    attempt_count: Generated<number>;
    next_attempt_at: Generated<Date>;
  };
  images: {
    upstream_url: string;
    /** Null when the upstream has no such image. */
    png: Buffer | null;
    expires_at: Date;
  };
}

export type Database = Kysely<Tables>;

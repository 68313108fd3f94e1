export const ENTITLEMENT_STATUSES = ['pending', 'active', 'refunded'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export interface Entitlement {
  userId: string;
  product: string;
  status: EntitlementStatus;
  paymentId: string;
  /** ISO 8601. */
  createdAt: string;
}

export interface EntitlementList {
  /** The user of the session that asked. */
  userId: string;
  entitlements: Entitlement[];
  /** Whether the user has a checkout that can still be paid. */
  hasOpenCheckout: boolean;
}

export interface Price {
  /** In the currency's main unit, such as 4.99. */
  amount: number;
  /** ISO 4217. */
  currency: string;
}

export interface EntitlementApi {
  getEntitlements(token: string): Promise<EntitlementList>;
  /** Resolves to null when Pro is not sold in `regionCode`. */
  getProPrice(regionCode: string | null): Promise<Price | null>;
  /** Resolves to the URL of the user's one open checkout. */
  createCheckout(token: string, regionCode: string | null): Promise<string>;
}

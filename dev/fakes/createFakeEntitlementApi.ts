import type { EntitlementApi, EntitlementStatus, Price } from '../../src/services/EntitlementApi';

export const FAKE_PRO_PRICE: Price = { amount: 4.99, currency: 'GBP' };

interface FakeEntitlementState {
  userId: string;
  /** Null is a user without a purchase. */
  status: EntitlementStatus | null;
  price: Price | null;
  /** When set, every call rejects with it. */
  error: Error | null;
}

export interface FakeEntitlementApi extends EntitlementApi {
  /** Tests read and change it. */
  state: FakeEntitlementState;
}

/** By default it answers `{ userId, product: 'pro', status: 'active' }` for every token. */
export function createFakeEntitlementApi(
  initialState: Partial<FakeEntitlementState> = {},
): FakeEntitlementApi {
  const state: FakeEntitlementState = {
    userId: 'user-1',
    status: 'active',
    price: FAKE_PRO_PRICE,
    error: null,
    ...initialState,
  };

  function respondWith<Result>(result: Result): Promise<Result> {
    return state.error === null ? Promise.resolve(result) : Promise.reject(state.error);
  }

  return {
    state,
    getEntitlements() {
      const { userId, status } = state;
      const purchase = { userId, product: 'pro', paymentId: 'payment-1' };
      const createdAt = new Date().toISOString();
      const entitlements = status === null ? [] : [{ ...purchase, status, createdAt }];
      return respondWith({ userId, entitlements, hasOpenCheckout: false });
    },
    getProPrice: () => respondWith(state.price),
    createCheckout: () => respondWith('https://checkout.example/payment-1'),
  };
}

import { createFakeEntitlementApi } from '../../dev/fakes/createFakeEntitlementApi';
import { proStatusDocument } from '../../src/features/entitlement/proStatus';
import { readDocument, updateDocument } from '../../src/features/storage/document';
import { ServiceError } from '../../src/services/ServiceError';
import { createTestRuntime, createTestServices } from './createTestRuntime';

export const EMAIL_SESSION = { token: 'token-1', userId: 'user-1', email: 'player@example.com' };
export const ANONYMOUS_SESSION = { token: 'token-2', userId: 'user-2', email: null };
export const VALID_CODE = '123456';

export function createBackendError(code, kind = 'rejected') {
  return new ServiceError(kind, `The backend answered ${code}`, { code });
}

/** Services with a working backend. `status` is that of the user's entitlement, or null for none. */
export async function createAccountServices({ session = null, status = null, proAgeMs } = {}) {
  const entitlementApi = createFakeEntitlementApi({ status });
  jest.spyOn(entitlementApi, 'getEntitlements');
  const services = createTestServices({
    entitlementApi,
    feedbackApi: { sendFeedback: jest.fn(async () => undefined) },
    accountApi: {
      createAnonymousSession: jest.fn(async () => ANONYMOUS_SESSION),
      requestSignInCode: jest.fn(async () => undefined),
      async createEmailSession(_email, code) {
        if (code !== VALID_CODE) throw createBackendError('CODE_INCORRECT');
        return EMAIL_SESSION;
      },
      deleteSession: jest.fn(async () => undefined),
      deleteAccount: jest.fn(async () => undefined),
    },
  });
  if (session !== null) await services.secureStorage.setItem('session', JSON.stringify(session));
  if (proAgeMs !== undefined) {
    updateDocument(createTestRuntime(services), proStatusDocument, {
      isPro: true,
      userId: EMAIL_SESSION.userId,
      proCheckedAtMs: Date.now() - proAgeMs,
    });
  }
  return services;
}

export function readIsPro(runtime) {
  return readDocument(runtime, proStatusDocument).isPro;
}

import { setImmediate as flushPromises } from 'node:timers/promises';
import { signOut } from '../../../src/features/entitlement/account';
import { openCheckout } from '../../../src/features/entitlement/openCheckout';
import { refreshEntitlements } from '../../../src/features/entitlement/refreshEntitlements';
import { getSession } from '../../../src/features/entitlement/session';
import { startEntitlementChecks } from '../../../src/features/entitlement/startEntitlementChecks';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  ANONYMOUS_SESSION,
  createAccountServices,
  createBackendError,
  EMAIL_SESSION,
  readIsPro,
} from '../../support/createAccountServices';
import { createTestRuntime } from '../../support/createTestRuntime';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

async function launchApp(services) {
  const runtime = createTestRuntime(services);
  startEntitlementChecks(runtime);
  await flushPromises();
  return runtime;
}

/** Holds back the next answer of `getEntitlements`, and returns the function that releases it. */
async function delayNextAnswer({ entitlementApi }) {
  const answer = await entitlementApi.getEntitlements();
  const { promise, resolve } = Promise.withResolvers();
  entitlementApi.getEntitlements.mockReturnValueOnce(promise);
  return () => resolve(answer);
}

afterEach(() => jest.restoreAllMocks());

test('an active entitlement gives Pro at launch', async () => {
  const services = await createAccountServices({ session: EMAIL_SESSION, status: 'active' });

  expect(readIsPro(await launchApp(services))).toBe(true);
});

test('a pending entitlement does not give Pro', async () => {
  const services = await createAccountServices({ session: EMAIL_SESSION, status: 'pending' });

  expect(readIsPro(await launchApp(services))).toBe(false);
});

test('a launch without a session sends no request and starts no timer', async () => {
  const services = await createAccountServices();
  const timerSpies = [jest.spyOn(globalThis, 'setTimeout'), jest.spyOn(globalThis, 'setInterval')];

  await launchApp(services);

  for (const spy of [services.entitlementApi.getEntitlements, ...timerSpies]) {
    expect(spy).not.toHaveBeenCalled();
  }
});

test.each([
  [23 * HOUR_MS, 0],
  [25 * HOUR_MS, 1],
  [-2 * DAY_MS, 1],
])('a status checked %d ms ago causes %d requests at launch', async (proAgeMs, requestCount) => {
  const services = await createAccountServices({ session: EMAIL_SESSION, proAgeMs });

  await launchApp(services);

  expect(services.entitlementApi.getEntitlements).toHaveBeenCalledTimes(requestCount);
});

test('a refund for the purchasing user removes Pro', async () => {
  const options = { session: EMAIL_SESSION, status: 'refunded', proAgeMs: 2 * DAY_MS };

  expect(readIsPro(await launchApp(await createAccountServices(options)))).toBe(false);
});

test.each([
  ...['unreachable', 'timeout', 'rateLimited', 'unavailable', 'malformed', 'notFound'].map(
    (kind) => new ServiceError(kind, kind),
  ),
  createBackendError('INVALID_SESSION'),
])('the failure "$message" keeps Pro after 45 days', async (error) => {
  const services = await createAccountServices({ session: EMAIL_SESSION, proAgeMs: 45 * DAY_MS });
  services.entitlementApi.state.error = error;

  expect(readIsPro(await launchApp(services))).toBe(true);
});

test('a refused session is discarded', async () => {
  const services = await createAccountServices({ session: EMAIL_SESSION });
  services.entitlementApi.state.error = createBackendError('INVALID_SESSION');

  expect(await getSession(await launchApp(services))).toBeNull();
});

test('a new anonymous session keeps Pro', async () => {
  const options = { session: ANONYMOUS_SESSION, proAgeMs: 45 * DAY_MS };

  expect(readIsPro(await launchApp(await createAccountServices(options)))).toBe(true);
});

test('an empty answer for another user keeps Pro', async () => {
  const session = { ...EMAIL_SESSION, userId: 'user-3' };
  const services = await createAccountServices({ session, proAgeMs: 45 * DAY_MS });
  services.entitlementApi.state.userId = session.userId;

  expect(readIsPro(await launchApp(services))).toBe(true);
});

test('an unreadable stored session counts as none', async () => {
  const services = await createAccountServices();
  await services.secureStorage.setItem('session', '{"token":');

  expect(await getSession(await launchApp(services))).toBeNull();
});

describe('a checkout that is paid while the browser is still open', () => {
  async function payInBrowser() {
    const services = await createAccountServices({ session: EMAIL_SESSION });
    const runtime = await launchApp(services);
    services.browser.openUrl = () => new Promise(() => {});
    void openCheckout(runtime, EMAIL_SESSION);
    await flushPromises();
    services.isAppActive.set(false);
    services.entitlementApi.state.status = 'active';
    return runtime;
  }

  test('gives Pro at the next launch', async () => {
    const { services } = await payInBrowser();

    expect(readIsPro(await launchApp(services))).toBe(true);
  });

  test('gives Pro on the return to the app', async () => {
    const runtime = await payInBrowser();

    runtime.services.isAppActive.set(true);
    await flushPromises();

    expect(readIsPro(runtime)).toBe(true);
  });
});

test('a late answer from before the payment does not remove Pro', async () => {
  const services = await createAccountServices({ session: EMAIL_SESSION });
  const releaseAnswer = await delayNextAnswer(services);
  const runtime = await launchApp(services);
  services.entitlementApi.state.status = 'active';
  await refreshEntitlements(runtime, EMAIL_SESSION);

  releaseAnswer();
  await flushPromises();

  expect(readIsPro(runtime)).toBe(true);
});

test('a late answer from before the checkout does not cancel the next launch’s check', async () => {
  const services = await createAccountServices({ session: EMAIL_SESSION });
  const releaseAnswer = await delayNextAnswer(services);
  await openCheckout(await launchApp(services), EMAIL_SESSION);
  releaseAnswer();
  await flushPromises();

  services.entitlementApi.state.status = 'active';

  expect(readIsPro(await launchApp(services))).toBe(true);
});

test('a late answer after sign-out does not give Pro', async () => {
  const services = await createAccountServices({ session: EMAIL_SESSION, status: 'active' });
  const releaseAnswer = await delayNextAnswer(services);
  const runtime = await launchApp(services);
  await signOut(runtime);

  releaseAnswer();
  await flushPromises();

  expect(readIsPro(runtime)).toBe(false);
});

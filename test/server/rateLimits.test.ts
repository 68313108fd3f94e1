import { RATE_LIMITS } from '../../server/src/rateLimits';
import { countOutcomes, runConcurrently, runSequentially } from './support/concurrency';
import { EMAIL, setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();
const IP_LIMIT = RATE_LIMITS.anonymousSessionsPerIp.maxCount;

/** `inject` opens no socket; `remoteAddress` only labels the request. */
function requestAnonymousSession(app, remoteAddress, forwardedFor) {
  const headers = forwardedFor === undefined ? {} : { 'x-forwarded-for': forwardedFor };
  return backend.sendRequest('POST', '/auth/anonymous-sessions', { app, remoteAddress, headers });
}

test('an address gets 5 codes across two instances', async () => {
  const apps = [backend.app, (await backend.startInstance()).app];

  const responses = await runConcurrently(8, (index) =>
    backend.requestCode(EMAIL, { app: apps[index % 2] }),
  );

  expect(countOutcomes(responses)).toEqual({ 204: 5, RATE_LIMITED: 3 });
});

test('a refusal gives the remaining window in Retry-After', async () => {
  await runConcurrently(5, () => backend.requestCode());
  await backend.runSql(`update rate_limits set expires_at = expires_at - interval '30 minutes'`);

  const retryAfterSeconds = Number((await backend.requestCode()).headers['retry-after']);

  expect(Math.round(retryAfterSeconds / 600)).toBe(3);
});

test('an address gets another code after an hour', async () => {
  await runConcurrently(6, () => backend.requestCode());
  await backend.runSql(`update rate_limits set expires_at = expires_at - interval '1 hour'`);

  expect((await backend.requestCode()).statusCode).toBe(204);
});

test('a code that the SMTP server refused does not count for its address', async () => {
  backend.smtpServer.isAccepting = false;
  await runSequentially(5, () => backend.requestCode());
  backend.smtpServer.isAccepting = true;

  expect((await backend.requestCode()).statusCode).toBe(204);
});

test('after 20 failed attempts a new, correct code is refused', async () => {
  await runConcurrently(20, () => backend.submitCode('000000'));
  await backend.requestCode();

  expect((await backend.submitCode(backend.getLatestCode())).json().code).toBe('RATE_LIMITED');
});

test('a successful attempt does not count as failed', async () => {
  await runConcurrently(19, () => backend.submitCode('000000'));
  await backend.signIn();

  expect(await backend.signIn()).toMatchObject({ email: EMAIL });
});

test('one IP address cannot request codes for unlimited addresses', async () => {
  const { maxCount } = RATE_LIMITS.codesPerIp;

  const responses = await runConcurrently(maxCount + 1, (index) =>
    backend.requestCode(`player${index}@example.com`),
  );

  expect(countOutcomes(responses)).toEqual({ 204: maxCount, RATE_LIMITED: 1 });
});

test('X-Forwarded-For is ignored without a trusted proxy', async () => {
  const responses = await runConcurrently(IP_LIMIT + 1, (index) =>
    requestAnonymousSession(backend.app, '192.0.2.1', `198.51.100.${index}`),
  );

  expect(countOutcomes(responses).RATE_LIMITED).toBe(1);
});

test('behind a trusted proxy each client has a limit of its own', async () => {
  const { app } = await backend.startInstance({ trustedProxies: ['192.0.2.1'] });
  await runSequentially(IP_LIMIT, () => requestAnonymousSession(app, '192.0.2.1', '198.51.100.1'));

  expect((await requestAnonymousSession(app, '192.0.2.1', '198.51.100.2')).statusCode).toBe(201);
});

test('behind a trusted proxy, entries that the client prepends are ignored', async () => {
  const { app } = await backend.startInstance({ trustedProxies: ['192.0.2.1'] });

  const responses = await runConcurrently(IP_LIMIT + 1, (index) =>
    requestAnonymousSession(app, '192.0.2.1', `203.0.113.${index}, 198.51.100.1`),
  );

  expect(countOutcomes(responses).RATE_LIMITED).toBe(1);
});

test('the addresses of one IPv6 subnet share a limit', async () => {
  const responses = await runConcurrently(IP_LIMIT + 1, (index) =>
    requestAnonymousSession(backend.app, `2001:db8::${index + 1}`),
  );

  expect(countOutcomes(responses).RATE_LIMITED).toBe(1);
});

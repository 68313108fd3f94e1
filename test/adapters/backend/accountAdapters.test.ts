import { createAccountApi } from '../../../src/adapters/backend/createAccountApi';
import { createEntitlementApi } from '../../../src/adapters/backend/createEntitlementApi';
import { createFeedbackApi } from '../../../src/adapters/backend/createFeedbackApi';
import { createHttpClient } from '../../../src/adapters/http/createHttpClient';
import { describeBackendError } from '../../../src/features/entitlement/backendErrors';
import { setUpHttpServers } from '../../support/startHttpServer';

const startHttpServer = setUpHttpServers();

async function createApis(statusCode, body, headers = {}) {
  const origin = await startHttpServer((_request, response) =>
    response.writeHead(statusCode, headers).end(body),
  );
  const httpClient = createHttpClient('test');
  return {
    ...createAccountApi(httpClient, origin),
    ...createEntitlementApi(httpClient, origin),
    ...createFeedbackApi(httpClient, origin),
  };
}

describe.each([
  'createAnonymousSession',
  'requestSignInCode',
  'createEmailSession',
  'deleteAccount',
  'getEntitlements',
  'getProPrice',
  'createCheckout',
  'sendFeedback',
])('%s', (methodName) => {
  test.each([
    ['an HTML body', 200, '<html>Sign in to this network</html>', 'malformed'],
    ['a truncated body', 200, '{"userId":"user-1","entitle', 'malformed'],
    ['an empty object', 200, '{}', 'malformed'],
    ['status 429', 429, '', 'rateLimited'],
    ['status 500', 500, '', 'unavailable'],
  ])('rejects %s', async (_name, statusCode, body, kind) => {
    const apis = await createApis(statusCode, body);

    await expect(apis[methodName]('token')).rejects.toMatchObject({ kind });
  });
});

test('a checkout URL that is not HTTP is rejected', async () => {
  const apis = await createApis(200, '{"checkoutUrl":"intent://other-app"}');

  await expect(apis.createCheckout('token', 'GB')).rejects.toMatchObject({ kind: 'malformed' });
});

test.each([
  ['30', 'a minute'],
  ['1500', '25 minutes'],
  ['80000', '23 hours'],
])('Retry-After %s is described as %s', async (retryAfter, expectedDelay) => {
  const apis = await createApis(429, '', { 'retry-after': retryAfter });

  const message = await apis.requestSignInCode('player@example.com').catch(describeBackendError);

  expect(message).toBe(`Too many tries. Try again in ${expectedDelay}.`);
});

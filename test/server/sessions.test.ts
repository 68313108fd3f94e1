import { deleteExpiredRows } from '../../server/src/database/deleteExpiredRows';
import { setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();

async function getEntitlementsStatusCode(token) {
  return (await backend.sendRequest('GET', '/entitlements', { token })).statusCode;
}

test('an anonymous session has no address and no entitlements', async () => {
  const { token, email } = await backend.createAnonymousSession();

  expect(email).toBeNull();
  expect(await backend.getEntitlementStatuses(token)).toEqual([]);
});

test.each([undefined, '', 'unknown'])('the token %j gets status 401', async (token) => {
  expect(await getEntitlementsStatusCode(token)).toBe(401);
});

test('an expired session gets status 401', async () => {
  const { token } = await backend.signIn();
  await backend.runSql('update sessions set expires_at = now()');

  expect(await getEntitlementsStatusCode(token)).toBe(401);
});

test('a session token is stored only as its SHA-256 hash', async () => {
  const { token } = await backend.signIn();

  expect(
    await backend.runSql(`select token_hash = sha256('${token}') as is_hashed from sessions`),
  ).toEqual([{ is_hashed: true }]);
});

test('sign-out ends only the session that asks', async () => {
  const first = await backend.signIn();
  const second = await backend.signIn();

  await backend.sendRequest('DELETE', '/auth/session', { token: first.token });

  expect(await getEntitlementsStatusCode(first.token)).toBe(401);
  expect(await getEntitlementsStatusCode(second.token)).toBe(200);
});

test('account deletion removes the user and all its sessions', async () => {
  const first = await backend.signIn();
  const second = await backend.signIn();

  await backend.sendRequest('DELETE', '/auth/account', { token: first.token });

  expect(await backend.runSql('select * from users')).toEqual([]);
  expect(await getEntitlementsStatusCode(second.token)).toBe(401);
});

test('the cleanup deletes old anonymous users and keeps e-mail users', async () => {
  await backend.createAnonymousSession();
  const { userId } = await backend.signIn();
  await backend.runSql(`update users set created_at = now() - interval '366 days'`);

  await deleteExpiredRows(backend.dependencies);

  expect(await backend.runSql('select id from users')).toEqual([{ id: userId }]);
});

test('the cleanup keeps a valid session', async () => {
  const { token } = await backend.createAnonymousSession();

  await deleteExpiredRows(backend.dependencies);

  expect(await getEntitlementsStatusCode(token)).toBe(200);
});

import { countOutcomes, runConcurrently, runSequentially } from './support/concurrency';
import { EMAIL, setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();

async function receiveCode() {
  await backend.requestCode();
  return backend.getLatestCode();
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

test('the mailed code creates a session for the address', async () => {
  const response = await backend.submitCode(await receiveCode());

  expect(backend.mails[0].recipients).toEqual([EMAIL]);
  expect(response.statusCode).toBe(201);
  expect(response.json()).toMatchObject({ email: EMAIL, token: expect.any(String) });
});

test('letter case and surrounding spaces select the same user', async () => {
  const first = await backend.signIn(EMAIL);
  const second = await backend.signIn('  Player@EXAMPLE.com ');

  expect(second.userId).toBe(first.userId);
});

test('a code is accepted with a space in the middle', async () => {
  const code = await receiveCode();

  expect((await backend.submitCode(`${code.slice(0, 3)} ${code.slice(3)}`)).statusCode).toBe(201);
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode();
  await backend.runSql(`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`);

  expect((await backend.submitCode(code)).json().code).toBe('CODE_EXPIRED');
});

test('a code is valid after 9 minutes', async () => {
  const code = await receiveCode();
  await backend.runSql(`update sign_in_codes set expires_at = expires_at - interval '9 minutes'`);

  expect((await backend.submitCode(code)).statusCode).toBe(201);
});

test('concurrent correct attempts create one session', async () => {
  const code = await receiveCode();

  const responses = await runConcurrently(5, () => backend.submitCode(code));

  expect(countOutcomes(responses)).toEqual({ 201: 1, CODE_EXPIRED: 4 });
});

test('of concurrent attempts through two instances, 5 are compared', async () => {
  const apps = [backend.app, (await backend.startInstance()).app];
  const wrongCode = getWrongCode(await receiveCode());

  const responses = await runConcurrently(16, (index) =>
    backend.submitCode(wrongCode, EMAIL, { app: apps[index % 2] }),
  );

  expect(countOutcomes(responses)).toEqual({ CODE_INCORRECT: 5, CODE_EXPIRED: 11 });
});

test('the correct code is refused after 5 failed attempts', async () => {
  const code = await receiveCode();
  await runSequentially(5, () => backend.submitCode(getWrongCode(code)));

  expect((await backend.submitCode(code)).json().code).toBe('CODE_EXPIRED');
});

test('a new code invalidates the previous one', async () => {
  const previousCode = await receiveCode();
  await receiveCode();

  expect((await backend.submitCode(previousCode)).json().code).toBe('CODE_INCORRECT');
});

test('a code is refused for another address', async () => {
  await backend.requestCode('other@example.com');

  expect((await backend.submitCode(await receiveCode(), 'other@example.com')).statusCode).toBe(400);
});

test('a code is refused by an instance with another hash secret', async () => {
  const { app } = await backend.startInstance({ hashSecret: 'another secret' });

  expect((await backend.submitCode(await receiveCode(), EMAIL, { app })).statusCode).toBe(400);
});

test('responses are the same for a known and an unknown address', async () => {
  await backend.signIn(EMAIL);
  async function collectResponses(email) {
    const codeResponse = await backend.requestCode(email);
    const attemptResponse = await backend.submitCode(getWrongCode(backend.getLatestCode()), email);
    return [codeResponse, attemptResponse].map(({ statusCode, body }) => ({ statusCode, body }));
  }

  expect(await collectResponses(EMAIL)).toEqual(await collectResponses('unknown@example.com'));
});

test.each([
  '',
  'player',
  'player@example',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(300)}@example.com`,
  null,
  ['a@example.com'],
])('the address %j is refused without a mail', async (email) => {
  const response = await backend.requestCode(email);

  expect(response.json().code).toBe('INVALID_REQUEST');
  expect(backend.mails).toEqual([]);
});

test('an SMTP outage is reported as MAIL_UNAVAILABLE', async () => {
  backend.smtpServer.isAccepting = false;

  expect((await backend.requestCode()).json().code).toBe('MAIL_UNAVAILABLE');
});

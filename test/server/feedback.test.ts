import { relayNextFeedback } from '../../server/src/feedback/relayNextFeedback';
import { registerBackgroundJobs } from '../../server/src/registerBackgroundJobs';
import { countOutcomes, runConcurrently, waitUntil } from './support/concurrency';
import { setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();
const FEEDBACK = {
  kind: 'bug',
  message: 'The timer skips a second.',
  appVersion: '1.0.0',
  systemDescription: 'android 35',
};
let token;

beforeEach(async () => {
  ({ token } = await backend.createAnonymousSession());
});

function sendFeedback(changes = {}) {
  return backend.sendRequest('POST', '/feedback', { token, payload: { ...FEEDBACK, ...changes } });
}

async function relayFeedback(changes) {
  await sendFeedback(changes);
  await relayNextFeedback(backend.dependencies);
  return backend.mails[0];
}

test('feedback is relayed to the developer, with the reply address', async () => {
  const { recipients, content } = await relayFeedback({ replyAddress: 'player@example.com' });

  expect(recipients).toEqual(['support@runeside.example']);
  expect(content.subject).toBe('Runeside bug report');
  expect(content.replyTo.text).toBe('player@example.com');
  expect(content.text.trim()).toBe('The timer skips a second.\n\nRuneside 1.0.0, android 35');
});

test('relayed feedback is deleted', async () => {
  await relayFeedback();

  expect(await backend.runSql('select * from feedback')).toEqual([]);
});

test('the background job relays stored feedback', async () => {
  await sendFeedback();
  const { app, dependencies } = await backend.startInstance();
  registerBackgroundJobs(app, dependencies);

  await app.ready();
  await waitUntil(() => backend.mails.length > 0);

  expect(backend.mails[0].content.text).toContain(FEEDBACK.message);
});

test('feedback that is stored during an SMTP outage is relayed a minute later', async () => {
  backend.smtpServer.isAccepting = false;
  await expect(relayFeedback()).rejects.toThrow('450');
  backend.smtpServer.isAccepting = true;
  await backend.runSql(`update feedback set next_attempt_at = next_attempt_at - interval '1 min'`);

  await relayNextFeedback(backend.dependencies);

  expect(backend.mails).toHaveLength(1);
});

test('two instances relay a message once', async () => {
  const instances = [backend, await backend.startInstance()];
  await sendFeedback();

  await runConcurrently(6, (index) => relayNextFeedback(instances[index % 2].dependencies));

  expect(backend.mails).toHaveLength(1);
});

test('header lines and SMTP commands in the text stay in the body', async () => {
  const text = 'x\r\nBcc: other@example.com\r\n.\r\nRCPT TO:<other@example.com>';

  const { recipients, content } = await relayFeedback({ message: text, appVersion: text });

  expect(recipients).toEqual(['support@runeside.example']);
  expect(content.headers.has('bcc')).toBe(false);
  expect(content.text).toContain(text.replaceAll('\r', ''));
});

test('emoji, right-to-left text and markup arrive as plain text', async () => {
  const { content } = await relayFeedback({ message: '🐉 مرحبا\0 <b>bold</b>' });

  expect(content.text).toContain('🐉 مرحبا <b>bold</b>');
  expect(content.html).toBe(false);
});

test.each([
  ['a blank message', { message: ' \n ' }, 400],
  ['a message of 5,001 characters', { message: 'a'.repeat(5001) }, 400],
  ['a message of 100,000 characters', { message: 'a'.repeat(100_000) }, 413],
  ['an unknown kind', { kind: 'bug\r\nBcc: other@example.com' }, 400],
  ['a reply address with a line break', { replyAddress: 'a@example.com\r\nBcc: b@x.com' }, 400],
])('%s is refused', async (_name, changes, expectedStatusCode) => {
  expect((await sendFeedback(changes)).statusCode).toBe(expectedStatusCode);
});

test('feedback without a session is refused', async () => {
  expect((await backend.sendRequest('POST', '/feedback', { payload: FEEDBACK })).statusCode).toBe(
    401,
  );
});

test('a user can send 5 messages an hour', async () => {
  expect(countOutcomes(await runConcurrently(6, () => sendFeedback()))).toEqual({
    202: 5,
    RATE_LIMITED: 1,
  });
});

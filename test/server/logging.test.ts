import { EMAIL, setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();
let logLines;

beforeEach(async () => {
  logLines = [];
  const logger = { level: 'debug', stream: { write: (line) => logLines.push(line) } };
  Object.assign(backend, await backend.startInstance({ logger }));
});

test('a request is logged as JSON with its route and status', async () => {
  await backend.sendRequest('GET', '/health');

  expect(JSON.parse(logLines[0])).toMatchObject({
    method: 'GET',
    route: '/health',
    statusCode: 200,
  });
});

test('the log of a session has no token, code, e-mail address or IP address', async () => {
  const { token } = await backend.signIn();
  await backend.sendRequest('GET', `/unknown?email=${EMAIL}`, { token });

  const secretPattern = `${token}|\\b${backend.getLatestCode()}\\b|${EMAIL}|127\\.0\\.0\\.1`;
  const textValues = logLines.map((line) => JSON.stringify({ ...JSON.parse(line), pid: 0 }));
  expect(textValues).toHaveLength(3);
  expect(textValues.join()).not.toMatch(new RegExp(secretPattern));
});

test('an SMTP refusal is logged without the recipient that it quotes', async () => {
  backend.smtpServer.isAccepting = false;

  await backend.requestCode();

  expect(logLines.join()).toContain('<[address]> is unavailable');
  expect(logLines.join()).not.toContain(EMAIL);
});

test.each([
  ['truncated JSON', '{"email":'],
  ['a JSON array', '[]'],
  ['JSON null', 'null'],
  ['an inherited property name', '{"toString":1}'],
])('a body of %s is a client error and logs no failure', async (_name, payload) => {
  const headers = { 'content-type': 'application/json' };

  const response = await backend.sendRequest('POST', '/auth/codes', { payload, headers });

  expect(response.json().code).toBe('INVALID_REQUEST');
  expect(logLines).toHaveLength(1);
});

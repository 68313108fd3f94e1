import { parseReleaseConfig } from '../../src/adapters/appConfig';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { setUpHttpServers } from '../support/startHttpServer';

const startHttpServer = setUpHttpServers();
const keepBody = (body) => body;

/** Answers with each `[status, body, headers]` in turn, and repeats the last one. */
async function serveResponses(...responses) {
  const requests = [];
  const url = await startHttpServer((request, response) => {
    const [status, body = '', headers] = responses[Math.min(requests.length, responses.length - 1)];
    requests.push(request);
    response.writeHead(status, headers).end(body);
  });
  const client = createHttpClient('Runeside/test');
  return { requests, sendRequest: (request) => client.requestJson(url, keepBody, request) };
}

test('sends the User-Agent', async () => {
  const { requests, sendRequest } = await serveResponses([200, '{}']);
  await sendRequest();
  expect(requests[0].headers['user-agent']).toBe('Runeside/test');
});

test('encodes query values', async () => {
  const { requests, sendRequest } = await serveResponses([200, '{}']);
  await sendRequest({ query: { search: 'a&b=#c +é' } });
  expect(new URL(requests[0].url, 'http://127.0.0.1').searchParams.get('search')).toBe('a&b=#c +é');
});

test.each([
  [404, '', 'notFound'],
  [403, '', 'rejected'],
  [429, '', 'rateLimited'],
  [500, '', 'unavailable'],
  [200, '<html>Down for maintenance</html>', 'malformed'],
  [200, '{"skills": [', 'malformed'],
])('status %d with body "%s" is %s', async (status, body, kind) => {
  const { sendRequest } = await serveResponses([status, body]);
  await expect(sendRequest()).rejects.toMatchObject({ kind });
});

test('exposes the code of an error body', async () => {
  const { sendRequest } = await serveResponses([400, '{"code":"INVALID_USERNAME"}']);
  await expect(sendRequest()).rejects.toMatchObject({ details: { code: 'INVALID_USERNAME' } });
});

test('retries a GET once after a server error', async () => {
  const { sendRequest } = await serveResponses([503], [200, '7']);
  expect(await sendRequest()).toBe(7);
});

test('never retries a POST', async () => {
  const { sendRequest } = await serveResponses([503], [200, '7']);
  await expect(sendRequest({ method: 'POST' })).rejects.toMatchObject({ kind: 'unavailable' });
});

test('retries after a short Retry-After', async () => {
  const { sendRequest } = await serveResponses([429, '', { 'retry-after': '0' }], [200, '7']);
  expect(await sendRequest()).toBe(7);
});

test('sends nothing while a long Retry-After is running', async () => {
  const { requests, sendRequest } = await serveResponses([429, '', { 'retry-after': '60' }]);
  await expect(sendRequest()).rejects.toMatchObject({ kind: 'rateLimited' });

  await expect(sendRequest()).rejects.toMatchObject({ kind: 'rateLimited' });

  expect(requests).toHaveLength(1);
});

test('the timeout also covers a body that stalls', async () => {
  const url = await startHttpServer((_request, response) =>
    response.writeHead(200).write('{"data":'),
  );

  await expect(
    createHttpClient('test').requestJson(url, keepBody, { timeoutMs: 100 }),
  ).rejects.toMatchObject({ kind: 'timeout' });
});

test('a dropped connection is unreachable', async () => {
  const url = await startHttpServer((request) => request.socket.destroy());

  await expect(createHttpClient('test').requestJson(url, keepBody)).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test('a release refuses a backend without HTTPS', () => {
  expect(() =>
    parseReleaseConfig({
      backendUrl: 'http://runeside.example',
      supportEmail: 'a@runeside.example',
    }),
  ).toThrow('https://');
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase } from '../../dev/backend/localDatabase';
import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import { parseConfig } from '../../server/src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/runeside',
  PUBLIC_URL: 'https://backend.example',
  HASH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'sender@runeside.example',
  FEEDBACK_TO: 'support@runeside.example',
  STRIPE_SECRET_KEY: 'sk_test_unused',
  STRIPE_WEBHOOK_SECRET: 'whsec_unused',
  STRIPE_PRICE_ID: 'price_unused',
  ALLOWED_REGIONS: 'GB',
  MAP_DIRECTORY: BUILD_DIRECTORY,
};

function spawnServer(env) {
  const entryPath = require.resolve('../../server/src/main.ts');
  return spawn(process.execPath, ['--import', 'tsx', entryPath], { env });
}

async function readListeningOrigin(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const origin = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (origin !== undefined) return origin;
  }
}

test('a list setting is split, trimmed and normalised', () => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, ALLOWED_REGIONS: 'gb, US ,' });

  expect(config.ALLOWED_REGIONS).toEqual(['GB', 'US']);
});

test('no proxy is trusted by default', () => {
  expect(parseConfig(REQUIRED_SETTINGS).TRUSTED_PROXIES).toEqual([]);
});

test.each(['127.0.0.1', '10.0.0.0/8', 'fd00::/64'])('%s is a valid trusted proxy', (range) => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: range });

  expect(config.TRUSTED_PROXIES).toEqual([range]);
});

test.each([
  ['PUBLIC_URL', 'http://backend.example'],
  ['HASH_SECRET', 'too-short-secret'],
  ['SMTP_URL', 'user:password@mail.example'],
  ['ALLOWED_REGIONS', 'GB,Germany'],
  ['TRUSTED_PROXIES', 'proxy.example'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['PORT', 'eighty'],
])('an invalid %s is named without its value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parseInvalidConfig).toThrow(name);
  expect(parseInvalidConfig).not.toThrow(value);
});

test('without settings, the server exits and names all that are missing', async () => {
  const child = spawnServer({});

  const [chunks, [exitCode]] = await Promise.all([child.stderr.toArray(), once(child, 'exit')]);

  const missingNames = chunks.join('').match(/\w+(?= is not set)/g);
  expect(missingNames.sort()).toEqual(Object.keys(REQUIRED_SETTINGS).sort());
  expect(exitCode).toBe(1);
});

test('two servers start together on an empty database, and exit cleanly on SIGTERM', async () => {
  const database = await createTemporaryDatabase();
  const settings = { ...REQUIRED_SETTINGS, DATABASE_URL: database.url, PORT: '0' };
  const children = [spawnServer(settings), spawnServer(settings)];
  async function checkAndStop(child) {
    const { status } = await fetch(`${await readListeningOrigin(child)}/health`);
    child.kill('SIGTERM');
    const [exitCode] = await once(child, 'exit');
    return { status, exitCode };
  }

  try {
    expect(await Promise.all(children.map(checkAndStop))).toEqual(
      Array(2).fill({ status: 200, exitCode: 0 }),
    );
  } finally {
    children.forEach((child) => child.kill('SIGKILL'));
    await database.drop();
  }
});

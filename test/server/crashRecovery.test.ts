import { fork } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';
import { connectDatabase } from '../../server/src/database/connectDatabase';
import { waitUntil } from './support/concurrency';
import { setUpBackend } from './support/setUpBackend';
import { signEvent } from './support/startFakeStripe';

const backend = setUpBackend();
const cleanups = [];
let paymentId;
let paidEvent;

beforeEach(async () => {
  paymentId = await backend.openCheckout((await backend.signIn()).token);
  paidEvent = backend.stripe.applyStep(paymentId, 'pay');
});

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0)) await runCleanup();
});

const BLOCKED_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Locks the payment's row, so that a notification stops in the middle of its write. */
async function lockPayment() {
  const client = new Client(backend.addresses.databaseUrl);
  await client.connect();
  cleanups.push(() => client.end());
  await client.query('begin; select from payments for update');
  return {
    waitForBlockedWrite: () =>
      waitUntil(async () => (await backend.runSql(`select from ${BLOCKED_CONNECTIONS}`)).length),
    async abortBlockedWrite() {
      await backend.runSql(`select pg_terminate_backend(pid, 5000) from ${BLOCKED_CONNECTIONS}`);
      await client.query('rollback');
    },
  };
}

async function startServerProcess() {
  const entryPath = require.resolve('./support/runServerProcess.ts');
  const child = fork(entryPath, [JSON.stringify(backend.addresses)], {
    execArgv: ['--import', 'tsx'],
  });
  cleanups.push(() => child.kill('SIGKILL'));
  const [origin] = await once(child, 'message');
  const { payload: body, headers } = signEvent(paidEvent);
  const deliverEvent = () =>
    fetch(`${origin}/payments/notifications`, { method: 'POST', body, headers });
  return { child, deliverEvent };
}

/** A TCP proxy to the test's database. While it is down it drops every connection. */
async function startDatabaseProxy() {
  const url = new URL(backend.addresses.databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let isUp = true;
  const server = createServer((clientSocket) => {
    if (!isUp) return clientSocket.destroy();
    const databaseSocket = connect(target);
    for (const socket of [clientSocket, databaseSocket]) sockets.push(socket.on('error', () => {}));
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  cleanups.push(() => server.close());
  url.host = `127.0.0.1:${server.address().port}`;
  function setUp(value) {
    isUp = value;
    if (!isUp) sockets.forEach((socket) => socket.destroy());
  }
  const { app } = await backend.startInstance({ database: connectDatabase(url.href) });
  return { app, setUp };
}

test('a notification that is retried after the server was killed activates the purchase', async () => {
  const killedServer = await startServerProcess();
  const lock = await lockPayment();
  const interruptedDelivery = killedServer.deliverEvent();
  await lock.waitForBlockedWrite();

  killedServer.child.kill('SIGKILL');
  await expect(interruptedDelivery).rejects.toThrow('fetch failed');
  await lock.abortBlockedWrite();
  expect(await backend.getStoredStatus(paymentId)).toBe('OPEN');
  await (await startServerProcess()).deliverEvent();

  expect(await backend.getStoredStatus(paymentId)).toBe('PAID');
});

test('a notification that is retried after a database outage activates the purchase', async () => {
  const proxy = await startDatabaseProxy();
  const lock = await lockPayment();
  const interruptedDelivery = backend.deliverEvent(paidEvent, proxy.app);
  await lock.waitForBlockedWrite();

  proxy.setUp(false);
  expect((await interruptedDelivery).statusCode).toBe(500);
  await lock.abortBlockedWrite();
  expect(await backend.getStoredStatus(paymentId)).toBe('OPEN');
  proxy.setUp(true);
  await backend.deliverEvent(paidEvent, proxy.app);

  expect(await backend.getStoredStatus(paymentId)).toBe('PAID');
});

test('the health route fails during a database outage and recovers after it', async () => {
  const { app, setUp } = await startDatabaseProxy();
  const getHealthStatusCode = async () => (await app.inject('/health')).statusCode;

  setUp(false);
  const outageStatusCode = await getHealthStatusCode();
  setUp(true);

  expect([outageStatusCode, await getHealthStatusCode()]).toEqual([500, 200]);
});

import { sql } from 'kysely';
import { createTemporaryDatabase } from '../../../dev/backend/localDatabase';
import { startSmtpServer } from '../../../dev/backend/startSmtpServer';
import { buildServer } from '../../../server/src/buildServer';
import { migrateDatabase } from '../../../server/src/database/migrateDatabase';
import { createTestDependencies } from './createTestDependencies';
import { signEvent, startFakeStripe } from './startFakeStripe';

export const EMAIL = 'player@example.com';

/** Gives each test an empty database, an SMTP server, a fake Stripe server and one server instance. */
export function setUpBackend() {
  let temporaryDatabase;
  const instances = [];

  const backend = {
    app: null,
    dependencies: null,
    addresses: null,
    smtpServer: null,
    stripe: null,
    mails: [],

    /** Starts another instance, with a connection pool of its own. */
    async startInstance(overrides = {}) {
      const dependencies = { ...createTestDependencies(backend.addresses), ...overrides };
      const instance = { dependencies, app: await buildServer(dependencies) };
      instances.push(instance);
      return instance;
    },

    async runSql(text) {
      return (await sql.raw(text).execute(backend.dependencies.database)).rows;
    },

    sendRequest(method, url, { token, app = backend.app, headers, ...options } = {}) {
      const authorization = token === undefined ? {} : { authorization: `Bearer ${token}` };
      return app.inject({ method, url, headers: { ...authorization, ...headers }, ...options });
    },

    requestCode: (email = EMAIL, options = {}) =>
      backend.sendRequest('POST', '/auth/codes', { payload: { email }, ...options }),

    getLatestCode: () => backend.mails.at(-1).content.text.match(/\d{6}/)[0],

    submitCode: (code, email = EMAIL, options = {}) =>
      backend.sendRequest('POST', '/auth/email-sessions', { payload: { email, code }, ...options }),

    async signIn(email = EMAIL) {
      await backend.requestCode(email);
      return (await backend.submitCode(backend.getLatestCode(), email)).json();
    },

    async createAnonymousSession() {
      return (await backend.sendRequest('POST', '/auth/anonymous-sessions')).json();
    },

    requestCheckout: (token, { regionCode = 'GB', app = backend.app } = {}) =>
      backend.sendRequest('POST', '/payments/checkouts', { token, app, payload: { regionCode } }),

    /** Resolves to the payment id. */
    async openCheckout(token) {
      return (await backend.requestCheckout(token)).json().checkoutUrl.split('/').at(-1);
    },

    deliverEvent: (event, app = backend.app) =>
      backend.sendRequest('POST', '/payments/notifications', { app, ...signEvent(event) }),

    /** Applies a step at Stripe and delivers its event. */
    deliverStep: (paymentId, stepName) =>
      backend.deliverEvent(backend.stripe.applyStep(paymentId, stepName)),

    async getEntitlementStatuses(token) {
      const response = await backend.sendRequest('GET', '/entitlements', { token });
      return response.json().entitlements.map(({ status }) => status);
    },

    /** Reads the table, because `GET /entitlements` would itself ask the gateway. */
    async getStoredStatus(paymentId) {
      return (await backend.runSql(`select status from payments where id = '${paymentId}'`))[0]
        .status;
    },
  };

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
  });

  beforeEach(async () => {
    backend.mails = [];
    backend.smtpServer = await startSmtpServer((mail) => backend.mails.push(mail));
    backend.stripe = await startFakeStripe();
    backend.addresses = {
      databaseUrl: temporaryDatabase.url,
      smtpUrl: backend.smtpServer.url,
      stripePort: backend.stripe.port,
    };
    Object.assign(backend, await backend.startInstance());
    await migrateDatabase(backend.dependencies.database);
    for (const table of 'payments users sign_in_codes rate_limits feedback images'.split(' ')) {
      await backend.runSql(`delete from ${table}`);
    }
  });

  afterEach(async () => {
    for (const { app, dependencies } of instances.splice(0)) {
      await app.close();
      await dependencies.database.destroy();
    }
    await Promise.all([backend.smtpServer.stop(), backend.stripe.stop()]);
  });

  afterAll(() => temporaryDatabase.drop());

  return backend;
}

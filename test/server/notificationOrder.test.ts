import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { createSession } from '../../server/src/auth/sessions';
import { setUpBackend } from './support/setUpBackend';

const backend = setUpBackend();

const HISTORIES = [
  { stepNames: ['pay'], expectedStatus: 'PAID' },
  { stepNames: ['expire'], expectedStatus: 'REJECTED' },
  { stepNames: ['startDelayedPayment'], expectedStatus: 'PENDING' },
  { stepNames: ['startDelayedPayment', 'settleDelayedPayment'], expectedStatus: 'PAID' },
  { stepNames: ['startDelayedPayment', 'failDelayedPayment'], expectedStatus: 'REJECTED' },
  { stepNames: ['pay', 'refundPartially', 'winDispute'], expectedStatus: 'PAID' },
  { stepNames: ['pay', 'refundPartially', 'refund'], expectedStatus: 'REFUNDED' },
  { stepNames: ['pay', 'loseDispute'], expectedStatus: 'REFUNDED' },
  {
    stepNames: ['startDelayedPayment', 'settleDelayedPayment', 'refund'],
    expectedStatus: 'REFUNDED',
  },
];

const STEP_INTERVAL_MS = 10;
const delayMsArbitrary = fc.nat({ max: 3 * STEP_INTERVAL_MS });

/** For each step, 1 to 3 deliveries of its event. Delays longer than a step reorder the events. */
const deliveryPlanArbitrary = fc.array(
  fc.array(fc.record({ instanceIndex: fc.nat({ max: 1 }), delayMs: delayMsArbitrary }), {
    minLength: 1,
    maxLength: 3,
  }),
  { minLength: 3, maxLength: 3 },
);

test('shuffled and duplicated notifications through two instances reach the right status', async () => {
  const apps = [backend.app, (await backend.startInstance()).app];
  let userCount = 0;

  const property = fc.asyncProperty(
    fc.constantFrom(...HISTORIES),
    deliveryPlanArbitrary,
    fc.array(delayMsArbitrary, { minLength: 9, maxLength: 9 }),
    async ({ stepNames, expectedStatus }, deliveryPlan, retrievalDelaysMs) => {
      userCount += 1;
      const email = `player${userCount}@example.com`;
      const { token } = await createSession(backend.dependencies.database, email);
      const paymentId = await backend.openCheckout(token);
      const remainingDelaysMs = [...retrievalDelaysMs];
      backend.stripe.state.delayRetrieval = () => sleep(remainingDelaysMs.pop());

      const deliveries = [];
      for (const [stepIndex, stepName] of stepNames.entries()) {
        const event = backend.stripe.applyStep(paymentId, stepName);
        for (const { instanceIndex, delayMs } of deliveryPlan[stepIndex]) {
          deliveries.push(
            sleep(delayMs).then(() => backend.deliverEvent(event, apps[instanceIndex])),
          );
        }
        await sleep(STEP_INTERVAL_MS);
      }
      const responses = await Promise.all(deliveries);

      expect(responses.filter(({ statusCode }) => statusCode !== 204)).toEqual([]);
      expect(await backend.getStoredStatus(paymentId)).toBe(expectedStatus);
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});

import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { deleteExpiredRows } from './database/deleteExpiredRows';
import type { ServerDependencies } from './dependencies';
import { relayNextFeedback } from './feedback/relayNextFeedback';
import { syncNextDuePayment } from './payments/syncPayment';

interface BackgroundJob {
  name: string;
  idleDelayMs: number;
  /** Resolves to true when more work may be due at once. Instances can run it concurrently. */
  runStep: (dependencies: ServerDependencies) => Promise<boolean | void>;
}

const JOBS: BackgroundJob[] = [
  { name: 'relayFeedback', idleDelayMs: 5000, runStep: relayNextFeedback },
  { name: 'syncPayments', idleDelayMs: 30_000, runStep: syncNextDuePayment },
  { name: 'deleteExpiredRows', idleDelayMs: 3_600_000, runStep: deleteExpiredRows },
];

async function runJob(
  { name, idleDelayMs, runStep }: BackgroundJob,
  dependencies: ServerDependencies,
  logger: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const hasMoreWork = await runStep(dependencies).catch((error: unknown) =>
      logger.error({ err: error, job: name }, 'Background job failed'),
    );
    // `sleep` rejects only when `signal` aborts.
    if (!hasMoreWork) await sleep(idleDelayMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs the jobs from the time `app` is ready. Closing `app` waits for the steps in progress. */
export function registerBackgroundJobs(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  const controller = new AbortController();
  let runningJobs: Promise<void>[] = [];
  app.addHook('onReady', (done) => {
    runningJobs = JOBS.map((job) => runJob(job, dependencies, app.log, controller.signal));
    done();
  });
  app.addHook('onClose', async () => {
    controller.abort();
    await Promise.all(runningJobs);
  });
}

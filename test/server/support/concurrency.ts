import { setTimeout as sleep } from 'node:timers/promises';

export function runConcurrently(count, createTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => createTask(index)));
}

export async function runSequentially(count, createTask) {
  for (let index = 0; index < count; index += 1) await createTask(index);
}

/** Counts responses by their error code, or by their status when they have none. */
export function countOutcomes(responses) {
  const counts = {};
  for (const response of responses) {
    const outcome = response.statusCode >= 400 ? response.json().code : response.statusCode;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Jest's test timeout ends the wait. */
export async function waitUntil(isDone) {
  while (!(await isDone())) await sleep(20);
}

import { number, object, string } from 'yup';
import type { TimerInput } from '../../features/timers/timerActions';
import { MAX_TIMER_NAME_LENGTH } from '../../features/timers/timersCollection';
import { parseDuration } from '../../game/duration';
import { validateForm, type FormValidation } from '../../ui/validateForm';

export const MAX_TYPED_DURATION_SECONDS = 86_400;

export interface TimerDraft {
  name: string;
  durationText: string;
}

export type TimerFormErrors = FormValidation<TimerInput>['errors'];

/** `currentDurationSeconds` is always accepted, because a preset may last longer than a day. */
export function validateTimerDraft(
  { name, durationText }: TimerDraft,
  currentDurationSeconds?: number,
): FormValidation<TimerInput> {
  const durationSeconds = parseDuration(durationText);
  const maxSeconds =
    durationSeconds === currentDurationSeconds ? durationSeconds : MAX_TYPED_DURATION_SECONDS;
  // Each message fits on one line below its field in the smallest window.
  const schema = object({
    name: string()
      .required('Enter a name.')
      .max(MAX_TIMER_NAME_LENGTH, `Max ${MAX_TIMER_NAME_LENGTH} characters.`),
    durationSeconds: number()
      .required('Enter a time like 1h20.')
      .min(1, 'The minimum is 1 second.')
      .max(maxSeconds, 'The maximum is 24 hours.'),
  });
  return validateForm(schema, { name: name.replace(/\s+/g, ' ').trim(), durationSeconds });
}

/** `Timer 1`, or the next number that is free. */
export function getDefaultTimerName(existingNames: readonly string[]): string {
  let suffix = 1;
  while (existingNames.includes(`Timer ${suffix}`)) suffix += 1;
  return `Timer ${suffix}`;
}

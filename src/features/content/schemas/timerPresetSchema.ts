import { number, object, string, type ObjectSchema } from 'yup';
import { MAX_TIMER_NAME_LENGTH, type TimerPreset } from '../../timers/timersCollection';
import { countSchema, itemIdSchema, textSchema } from './fieldSchemas';

export const timerPresetSchema: ObjectSchema<TimerPreset> = object({
  id: textSchema.required(),
  category: string().oneOf(['crop', 'birdHouse', 'bossRespawn', 'effect']).required(),
  name: textSchema.max(MAX_TIMER_NAME_LENGTH).required(),
  group: textSchema.required(),
  durationSeconds: number().min(1).required(),
  itemId: itemIdSchema,
  metricId: textSchema,
  growth: object({
    tickMinutes: countSchema.required(),
    tickCount: countSchema.required(),
  })
    .optional()
    .default(undefined),
});

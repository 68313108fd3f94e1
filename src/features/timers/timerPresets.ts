import type { Runtime } from '../../services/runtime';
import { defineContent, type ContentFile } from '../content/content';
import { createTextSearch, type TextSearch } from '../search/textSearch';
import type { TimerPreset } from './timersCollection';

export const timerPresetsContent = defineContent<ContentFile<TimerPreset>>('timer-presets');

/** A singleton factory. The search returns presets by name or group, best first. */
export function createTimerPresetSearch(runtime: Runtime): TextSearch<TimerPreset> {
  return createTextSearch(
    runtime.getSingleton(timerPresetsContent).records,
    ({ name, group, category }) => ({
      name,
      keywords: category === 'birdHouse' ? `${group}s birdhouses` : `${group}s`,
    }),
  );
}

import { useCallback, useMemo } from 'react';
import { useContent } from '../../features/content/content';
import { useRecords } from '../../features/storage/storageHooks';
import { usePermissionPrompt } from '../../features/timers/alertPermissions';
import { recentPresetsCollection } from '../../features/timers/recentPresets';
import { timerPresetsContent } from '../../features/timers/timerPresets';
import type { TimerPreset } from '../../features/timers/timersCollection';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { findPresetTimer, startPreset } from './presetActions';

const MAX_QUICK_PRESET_COUNT = 8;
const POPULAR_PRESET_IDS = [
  'crop-anyherb',
  'bird-house-normal',
  'crop-seaweed',
  'crop-magic',
  'aggression-monster-tolerance',
];

/** The recently used presets, latest first, followed by popular ones. */
export function useQuickPresets(): TimerPreset[] {
  const presets = useContent(timerPresetsContent).records;
  const recentRecords = useRecords(recentPresetsCollection);
  return useMemo(() => {
    const recentIds = [...recentRecords]
      .sort((first, second) => second.value.usedAtMs - first.value.usedAtMs)
      .map(({ id }) => id);
    return [...new Set([...recentIds, ...POPULAR_PRESET_IDS])]
      .slice(0, MAX_QUICK_PRESET_COUNT)
      .flatMap((presetId) => presets.find(({ id }) => id === presetId) ?? []);
  }, [presets, recentRecords]);
}

/** Returns a function that starts a preset and shows the list. It asks before it ends a run. */
export function useStartPreset(): (preset: TimerPreset) => void {
  const runtime = useRuntime();
  const { requestChoice, navigateToToolRoot } = useToolHost();
  const promptForPermissions = usePermissionPrompt();

  return useCallback(
    (preset) => {
      async function startAndShow(): Promise<void> {
        const existing = findPresetTimer(runtime, preset.id);
        const choice = existing?.isInProgress
          ? await requestChoice({
              title: `${preset.name} is already started`,
              options: [
                { value: 'restart', label: 'Restart it' },
                { value: 'add', label: 'Add another timer' },
              ],
            })
          : 'restart';
        if (choice === null) return;
        startPreset(runtime, preset, choice === 'restart' ? existing?.timerId : undefined);
        runtime.services.device.triggerHaptic();
        // The prompt belongs to this screen, so it comes before the navigation.
        await promptForPermissions();
        navigateToToolRoot();
      }
      void startAndShow();
    },
    [runtime, requestChoice, promptForPermissions, navigateToToolRoot],
  );
}

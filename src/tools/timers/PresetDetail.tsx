import playIcon from '@iconify-icons/lucide/play';
import type { ReactNode } from 'react';
import { useNow } from '../../features/clock/useNow';
import type { TimerPreset } from '../../features/timers/timersCollection';
import { getRunEndMs } from '../../features/timers/timerState';
import { formatDuration } from '../../game/duration';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { DialLayout } from './DialLayout';
import { STATE_COLORS } from './stateColors';
import { TickOffsetRow } from './TickOffsetRow';
import { formatEndPhrase } from './timerLabels';
import { useStartPreset } from './usePresets';
import { useTickOffset } from './useTickOffset';

export function PresetDetail({ preset }: { preset: TimerPreset }): ReactNode {
  const startPreset = useStartPreset();
  const [offsetMinutes] = useTickOffset();
  const nowMs = useNow();
  useToolHeader({ title: preset.name });
  const endsAtMs = getRunEndMs(preset, nowMs, offsetMinutes);
  const endPhrase = formatEndPhrase(endsAtMs, nowMs);
  // A crop planted between two growth ticks needs less than its full duration.
  const runSeconds = preset.growth
    ? Math.ceil((endsAtMs - nowMs) / 60_000) * 60
    : preset.durationSeconds;

  return (
    <DialLayout
      preset={preset}
      figure={formatDuration(runSeconds)}
      caption={
        preset.growth
          ? `Ready ${endPhrase} if planted now`
          : `${preset.group} · ends ${endPhrase} if started now`
      }
      fraction={0}
      colors={STATE_COLORS.running}
      footer={<Button icon={playIcon} label="Start timer" onPress={() => startPreset(preset)} />}
    >
      {preset.growth && <TickOffsetRow />}
    </DialLayout>
  );
}

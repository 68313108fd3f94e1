import type { ReactNode } from 'react';
import { useNow } from '../../features/clock/useNow';
import type { Timer } from '../../features/timers/timersCollection';
import { isTimerInProgress } from '../../features/timers/timerState';
import { formatDuration, parseDuration } from '../../game/duration';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { Text } from '../../ui/Text';
import { MAX_TYPED_DURATION_SECONDS } from './timerForm';
import { formatEndPhrase, formatTimerStatus } from './timerLabels';

interface DurationHintProps {
  durationText: string;
  /** The saved timer, or undefined for a new one. */
  timer: Timer | undefined;
}

function getHint({ durationText, timer }: DurationHintProps, nowMs: number): string {
  const seconds = parseDuration(durationText);
  if (timer?.durationSeconds === seconds) return formatTimerStatus(timer, nowMs);
  if (!seconds) return 'A plain number means minutes';
  if (seconds > MAX_TYPED_DURATION_SECONDS) return 'A timer can last up to 24 hours';
  if (timer && isTimerInProgress(timer, nowMs)) return 'A new duration resets this timer';
  return `${formatDuration(seconds)} · ends ${formatEndPhrase(nowMs + seconds * 1000, nowMs)}`;
}

/** One line on the effect of the typed duration. */
export function DurationHint(props: DurationHintProps): ReactNode {
  const nowMs = useNow();
  const isTall = useIsTallScreen();
  return (
    <Text variant="small" color="textMuted" align={isTall ? 'left' : 'right'}>
      {getHint(props, nowMs)}
    </Text>
  );
}

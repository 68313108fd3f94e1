import pencilIcon from '@iconify-icons/lucide/pencil';
import timerResetIcon from '@iconify-icons/lucide/timer-reset';
import trashIcon from '@iconify-icons/lucide/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { deleteTimer, resetTimer } from '../../features/timers/timerActions';
import type { Timer } from '../../features/timers/timersCollection';
import {
  getElapsedFraction,
  getTimerState,
  isTimerInProgress,
} from '../../features/timers/timerState';
import { useToolHost } from '../../host/ToolHost';
import { useDeleteAction } from '../../host/useDeleteAction';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useToolHeader } from '../../host/useToolHeader';
import { useRuntime } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { DialLayout } from './DialLayout';
import { STATE_COLORS } from './stateColors';
import { formatTimerFigure, formatTimerStatus, getTickIntervalMs } from './timerLabels';
import { useMainAction } from './useMainAction';
import { useTimerClock } from './useTimerClock';

interface TimerDetailProps {
  timerId: string;
  timer: Timer;
  onBeforeDelete: () => void;
}

export function TimerDetail({ timerId, timer, onBeforeDelete }: TimerDetailProps): ReactNode {
  const runtime = useRuntime();
  const { navigateToTool, requestConfirmation } = useToolHost();
  const isTall = useIsTallScreen();
  const nowMs = useTimerClock([timer], getTickIntervalMs);
  const state = getTimerState(timer, nowMs);
  const mainAction = useMainAction(timerId, state);
  useToolHeader({ title: timer.name });

  const confirmDelete = useDeleteAction(
    { title: 'Delete this timer?', message: timer.name },
    () => {
      onBeforeDelete();
      deleteTimer(runtime, timerId);
    },
  );

  async function confirmAndReset(): Promise<void> {
    const request = {
      title: 'Reset this timer?',
      message: 'Its time so far is lost.',
      confirmLabel: 'Reset',
      isDestructive: true,
    };
    if (isTimerInProgress(timer, nowMs) && !(await requestConfirmation(request))) return;
    resetTimer(runtime, timerId);
  }

  const deleteAction = { label: 'Delete', icon: trashIcon, onPress: confirmDelete };
  const secondaryActions = [
    {
      label: 'Edit',
      icon: pencilIcon,
      onPress: () => navigateToTool({ toolId: 'timers', params: { timerId, view: 'edit' } }),
    },
    {
      label: 'Reset',
      icon: timerResetIcon,
      disabled: state === 'idle',
      onPress: () => void confirmAndReset(),
    },
  ];
  const footer = !isTall ? (
    <Row gap={SPACING.xs}>
      <IconButton {...deleteAction} color="negative" />
      {secondaryActions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      <Button {...mainAction} style={styles.button} />
    </Row>
  ) : (
    <>
      <Row style={styles.secondaryRow}>
        <Button {...deleteAction} variant="destructive" style={styles.secondary} />
        {secondaryActions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" style={styles.secondary} />
        ))}
      </Row>
      <Button {...mainAction} />
    </>
  );
  return (
    <DialLayout
      preset={timer.preset}
      figure={formatTimerFigure(timer, nowMs)}
      caption={formatTimerStatus(timer, nowMs)}
      fraction={getElapsedFraction(timer, nowMs)}
      colors={STATE_COLORS[state]}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  secondaryRow: { flexWrap: 'wrap' },
  secondary: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

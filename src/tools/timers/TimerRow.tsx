import { memo, type ReactNode } from 'react';
import type { Timer } from '../../features/timers/timersCollection';
import { getElapsedFraction, getTimerState } from '../../features/timers/timerState';
import { useToolHost } from '../../host/ToolHost';
import { useScaledContentSize } from '../../ui/adaptiveLayout';
import { IconButton } from '../../ui/IconButton';
import { Card, Fill, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { STATE_COLORS } from './stateColors';
import { TimerIcon } from './TimerIcon';
import { formatShortTimerStatus, formatTimerFigure, formatTimerStatus } from './timerLabels';
import { useMainAction } from './useMainAction';

/** A narrower row omits the total duration from its status. */
const FULL_STATUS_MIN_WIDTH = { compact: 310, regular: 390 };
/** Shared by the three lines, so that the countdown stays the largest. */
const MAX_FONT_SCALE = 1.6;

interface TimerRowProps {
  timerId: string;
  timer: Timer;
  nowMs: number;
}

export const TimerRow = memo(function TimerRow({
  timerId,
  timer,
  nowMs,
}: TimerRowProps): ReactNode {
  const { navigateToTool, density } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const state = getTimerState(timer, nowMs);
  const mainAction = useMainAction(timerId, state);
  const colors = STATE_COLORS[state];
  const hasFullStatus = useScaledContentSize().width >= FULL_STATUS_MIN_WIDTH[density];
  const formatStatus = hasFullStatus ? formatTimerStatus : formatShortTimerStatus;
  const ringSize = isCompact ? 38 : 60;
  const figure = (
    <Text
      variant="figure"
      color={colors.figure}
      numberOfLines={1}
      adjustsFontSizeToFit={!isCompact}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatTimerFigure(timer, nowMs)}
    </Text>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => navigateToTool({ toolId: 'timers', params: { timerId } })}
        style={styles.summary}
      >
        <ProgressRing
          size={ringSize}
          fraction={getElapsedFraction(timer, nowMs)}
          color={colors.ring}
        >
          <TimerIcon preset={timer.preset} size={ringSize - (isCompact ? 10 : 14)} />
        </ProgressRing>
        <Fill>
          <Row>
            <Fill>
              <Text
                variant="strong"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={isCompact ? 1 : 2}
              >
                {timer.name}
              </Text>
            </Fill>
            {isCompact && figure}
          </Row>
          {!isCompact && figure}
          <Text
            variant="small"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={isCompact ? 1 : 2}
          >
            {formatStatus(timer, nowMs)}
          </Text>
        </Fill>
      </Touchable>
      <IconButton
        {...mainAction}
        label={`${mainAction.label} ${timer.name}`}
        color={state === 'finished' ? 'onAccent' : 'text'}
        style={[styles.action, state === 'finished' && styles.restartAction]}
      />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors, isCompact, gutter }) => ({
  card: {
    marginHorizontal: gutter,
    marginBottom: isCompact ? SPACING.xs : SPACING.sm,
    paddingRight: isCompact ? SPACING.xs : SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: {
    flex: 1,
    padding: isCompact ? SPACING.xs : SPACING.md,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isCompact ? SPACING.sm : SPACING.md,
  },
  action: { backgroundColor: colors.surfaceRaised },
  restartAction: { backgroundColor: colors.accent },
}));

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAge } from '../../features/clock/formatAge';
import { useNow } from '../../features/clock/useNow';
import type { Player } from '../../features/player/player';
import { PlayerButton } from '../../features/player/PlayerButton';
import { useStaleDataLabel } from '../../features/query/useStaleDataLabel';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { getTotalGain, isTrackedMode } from '../../features/tracker/gains';
import { useGains } from '../../features/tracker/trackerQueries';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { formatChange } from '../../game/quantity';
import { isServiceError } from '../../services/ServiceError';
import type { TrackerPeriod, TrackerResult } from '../../services/TrackerApi';
import { useHasStackedLayout, useScaledContentSize } from '../../ui/adaptiveLayout';
import { Banner } from '../../ui/Banner';
import { getChangeColor } from '../../ui/figures';
import { Fill, Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { ScrollBody } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { GainsFallback } from './GainsFallback';
import { GainsReport } from './GainsReport';
import { PERIOD_OPTIONS } from './periods';
import { UpdateButton } from './UpdateButton';
import { usePlayerUpdate } from './usePlayerUpdate';

/** A shorter screen has the Update button beside the periods, and no footer. */
const MIN_FOOTER_SCREEN_HEIGHT = 480;

const periodState = defineToolState<{ period: TrackerPeriod }>({ period: 'week' });

function SourceLabel({ query }: { query: UseQueryResult<TrackerResult> }): ReactNode {
  const nowMs = useNow();
  const staleDataLabel = useStaleDataLabel(query);
  const coverage = query.data?.coverage;
  const snapshotLabel = coverage ? `Snapshot ${formatAge(nowMs - coverage.endMs)}` : 'No snapshot';
  return (
    <View accessible>
      <Text variant="smallStrong" color={staleDataLabel === null ? 'text' : 'accent'}>
        {staleDataLabel ?? snapshotLabel}
      </Text>
      <Text variant="caption" color="textMuted">
        Data from Wise Old Man
      </Text>
    </View>
  );
}

interface PlayerGainsProps {
  player: Player;
  onChangePlayer: () => void;
}

export function PlayerGains({ player, onChangePlayer }: PlayerGainsProps): ReactNode {
  const { isCompact } = useTheme();
  const contentSize = useScaledContentSize();
  const isStacked = useHasStackedLayout();
  const hasFooter = !isCompact && contentSize.height >= MIN_FOOTER_SCREEN_HEIGHT;
  const styles = useStyles();
  const [{ period }, setState] = useToolState(periodState);
  const query = useGains(player.name, period);
  const update = usePlayerUpdate(player.name);
  const staleDataLabel = useStaleDataLabel(query);
  const result = query.data;
  const isUntracked = !result && isServiceError(query.error, 'notFound');
  const periodProps = {
    options: PERIOD_OPTIONS,
    selectedValue: period,
    onSelect: (nextPeriod: TrackerPeriod) => setState({ period: nextPeriod }),
  };
  const xpGained = result ? getTotalGain(result).xpGained : null;

  return (
    <>
      {isCompact && (
        <Row gap={0} style={!result && styles.barWithoutUpdate}>
          <PlayerButton
            title={player.name}
            subtitle={xpGained === null ? 'Change player' : `${formatChange(xpGained)} XP`}
            subtitleColor={getChangeColor(xpGained)}
            onPress={onChangePlayer}
          />
          {!isUntracked && <Picker label="Period" isFilled={false} {...periodProps} />}
          {result && <UpdateButton update={update} />}
        </Row>
      )}
      {update.errorMessage !== null && (
        <View style={styles.error}>
          <Banner tone="negative" message={update.errorMessage} />
        </View>
      )}
      <ScrollBody>
        {!isCompact && !isUntracked && (
          <Row style={styles.controls}>
            {isStacked ? (
              <Picker label="Period" {...periodProps} />
            ) : (
              <Fill>
                <SegmentedControl {...periodProps} />
              </Fill>
            )}
            {!hasFooter && result && <UpdateButton update={update} />}
          </Row>
        )}
        {!hasFooter && staleDataLabel !== null && <Banner message={staleDataLabel} />}
        {!isTrackedMode(player.mode) && (
          <Banner
            tone="warning"
            message={`These are main-game gains, not ${GAME_MODE_NAMES[player.mode]} gains.`}
          />
        )}
        {result ? (
          <GainsReport result={result} />
        ) : (
          <GainsFallback name={player.name} query={query} update={update} />
        )}
        {!hasFooter && result && <SourceLabel query={query} />}
      </ScrollBody>
      {hasFooter && result && (
        <Row style={styles.footer}>
          <Fill>
            <SourceLabel query={query} />
          </Fill>
          <UpdateButton update={update} />
        </Row>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, gutter }) => ({
  barWithoutUpdate: { paddingRight: gutter },
  controls: { justifyContent: 'space-between', flexWrap: 'wrap' },
  error: { paddingHorizontal: gutter, paddingVertical: SPACING.xs },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.surfaceRaised,
  },
}));

import progressionIcon from '@iconify-icons/game-icons/progression';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERALL_ID } from '../../features/player/hiscoresRows';
import { getTotalGain, getTrainedSkills } from '../../features/tracker/gains';
import { formatChange, formatNumber } from '../../game/quantity';
import type { TrackerResult } from '../../services/TrackerApi';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { getChangeColor, Stat } from '../../ui/figures';
import { Card, Row, SectionHeading } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { ActivityGainRow, formatRankChange, SkillGainRow } from './GainRows';
import { describePartialCoverage } from './periods';
import { XpChart } from './XpChart';

interface ReportProps {
  result: TrackerResult;
}

function RowGroup({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  const { isCompact } = useTheme();
  if (rows.length === 0) return null;
  return (
    <>
      {!isCompact && <SectionHeading title={title} />}
      <Card isPadded={false}>{rows}</Card>
    </>
  );
}

function Summary({ result }: ReportProps): ReactNode {
  const { xpGained, levelsGained, rankChange } = getTotalGain(result);
  const killCount = result.activityGains
    .filter(({ isBoss }) => isBoss)
    .reduce((sum, { scoreGained }) => sum + scoreGained, 0);
  return (
    <Card>
      <View accessible>
        <Text variant="small" color="textMuted">{`XP gained in the past ${result.period}`}</Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatChange(xpGained)}
        </Text>
      </View>
      <XpChart name={result.name} period={result.period} />
      <Row style={styles.stats}>
        <Stat label="Levels" value={formatChange(levelsGained)} />
        <Stat label="Boss kills" value={formatNumber(killCount)} />
        <Stat
          label="Rank"
          value={formatRankChange(rankChange)}
          color={getChangeColor(rankChange)}
        />
      </Row>
    </Card>
  );
}

function NoGains({ result: { coverage, period } }: ReportProps): ReactNode {
  const hasTwoSnapshots = coverage !== null && coverage.endMs > coverage.startMs;
  return (
    <EmptyState
      icon={progressionIcon}
      title={hasTwoSnapshots ? `No gains in the past ${period}` : 'Waiting for gains'}
      message={
        coverage === null
          ? `There’s no snapshot from the past ${period}. Update now, and again after you play.`
          : 'Play, log out or hop worlds so that the hiscores refresh, then update.'
      }
    />
  );
}

/** The totals, the chart and each gain. A window puts the gains first. */
export function GainsReport({ result }: ReportProps): ReactNode {
  const { isCompact } = useTheme();
  const trainedSkills = getTrainedSkills(result);
  const coverageNote = describePartialCoverage(result);
  const coverageBanner = coverageNote !== null && <Banner message={coverageNote} />;
  if (getTotalGain(result).xpGained === 0 && result.activityGains.length === 0) {
    return (
      <>
        {coverageBanner}
        <NoGains result={result} />
      </>
    );
  }

  const otherSkills = result.gains.filter(
    (gain) => gain.skill !== OVERALL_ID && !trainedSkills.includes(gain),
  );
  const activityGains = [...result.activityGains].sort(
    (first, second) => second.scoreGained - first.scoreGained,
  );
  const renderSkills = (gains: TrackerResult['gains']): ReactNode[] =>
    gains.map((gain) => <SkillGainRow key={gain.skill} gain={gain} />);
  const renderActivities = (isBoss: boolean): ReactNode[] =>
    activityGains
      .filter((gain) => gain.isBoss === isBoss)
      .map((gain) => <ActivityGainRow key={gain.metric} gain={gain} />);

  return (
    <>
      {coverageBanner}
      {!isCompact && <Summary result={result} />}
      <RowGroup title="Skills" rows={renderSkills(trainedSkills)} />
      <RowGroup title="Bosses" rows={renderActivities(true)} />
      <RowGroup title="Clues and minigames" rows={renderActivities(false)} />
      {isCompact && <Summary result={result} />}
      <RowGroup title="Other skills" rows={renderSkills(otherSkills)} />
    </>
  );
}

const styles = StyleSheet.create({ stats: { alignItems: 'flex-end', marginTop: SPACING.xs } });

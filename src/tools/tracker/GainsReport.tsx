import progressionIcon from '@iconify-icons/game-icons/progression';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERALL_ID } from '../../features/player/hiscoresRows';
import { StatGroup } from '../../features/player/StatGroup';
import { getTotalGain, getTrainedSkills } from '../../features/tracker/gains';
import { formatChange, formatCount, formatNumber } from '../../game/quantity';
import type { TrackerResult } from '../../services/TrackerApi';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { getChangeColor } from '../../ui/figures';
import { Card, Fill, Row, SectionHeading } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { ActivityGainRow, formatRankChange, SkillGainRow } from './GainRows';
import { describeCoveredPeriod, describePartialCoverage } from './periods';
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
        <Text
          variant="small"
          color="textMuted"
        >{`XP gained ${describeCoveredPeriod(result)}`}</Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatChange(xpGained)}
        </Text>
      </View>
      <XpChart name={result.name} period={result.period} />
      <StatGroup
        stats={[
          { label: 'Levels', value: formatChange(levelsGained) },
          { label: 'Boss kills', value: formatNumber(killCount) },
          {
            label: 'Rank change',
            value: formatRankChange(rankChange),
            color: getChangeColor(rankChange),
          },
        ]}
      />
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
  const { isCompact, gap } = useTheme();
  const hasTwoPanes = useHasTwoPanes();
  const [areOtherSkillsShown, setAreOtherSkillsShown] = useState(false);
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

  const summary = <Summary result={result} />;
  const rowGroups = (
    <>
      <RowGroup title="Skills" rows={renderSkills(trainedSkills)} />
      <RowGroup title="Bosses" rows={renderActivities(true)} />
      <RowGroup title="Clues and minigames" rows={renderActivities(false)} />
      {areOtherSkillsShown && <RowGroup title="Other skills" rows={renderSkills(otherSkills)} />}
      {!areOtherSkillsShown && otherSkills.length > 0 && (
        <Button
          variant="text"
          label={`Show ${formatCount(otherSkills.length, 'other skill')}`}
          onPress={() => setAreOtherSkillsShown(true)}
        />
      )}
    </>
  );

  if (hasTwoPanes) {
    return (
      <Row gap={gap} style={styles.panes}>
        <Fill style={{ gap }}>
          {coverageBanner}
          {summary}
        </Fill>
        <Fill style={{ gap }}>{rowGroups}</Fill>
      </Row>
    );
  }
  return (
    <>
      {coverageBanner}
      {!isCompact && summary}
      {rowGroups}
      {isCompact && summary}
    </>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'flex-start' } });

import checkIcon from '@iconify-icons/lucide/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DIARY_DIFFICULTY_NAMES, getDiaryTierName } from '../../features/diaries/diaries';
import type { TierEvaluation } from '../../features/diaries/evaluateTier';
import type { Account } from '../../game/evaluateRequirement';
import { useToolHost } from '../../host/ToolHost';
import { applyAlpha } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Fill, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { summarizeTier } from './summarizeTier';

function TierCell({
  evaluation,
  account,
}: {
  evaluation: TierEvaluation;
  account: Account;
}): ReactNode {
  const { navigateToTool } = useToolHost();
  const { colors } = useTheme();
  const styles = useStyles();
  const { tier, isComplete, completedTaskCount } = evaluation;
  const { label, headline, color } = summarizeTier(evaluation, account);
  const [figure, unit] = label.split(' ');
  const backgroundColor = isComplete ? colors[color] : applyAlpha(colors[color], 0.1);
  return (
    <Touchable
      aria-label={`${getDiaryTierName(tier)}: ${headline}`}
      onPress={() => navigateToTool({ toolId: 'diaries', params: { tierId: tier.id } })}
      style={[styles.cell, { backgroundColor }]}
    >
      {isComplete ? (
        <Icon icon={checkIcon} color="onAccent" />
      ) : (
        <>
          <Text variant="strong" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
          {unit !== undefined && (
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.unit}
            >
              {unit}
            </Text>
          )}
        </>
      )}
      {completedTaskCount > 0 && !isComplete && (
        <View style={styles.taskProgress}>
          <ProgressBar
            fraction={completedTaskCount / tier.tasks.length}
            color="positive"
            height={2}
          />
        </View>
      )}
    </Touchable>
  );
}

/** One row per region and one column per difficulty. */
export function TierGrid({
  evaluations,
  account,
}: {
  evaluations: readonly TierEvaluation[];
  account: Account;
}): ReactNode {
  const styles = useStyles();
  const regionNames = [...new Set(evaluations.map(({ tier }) => tier.regionName))];
  return (
    <View style={styles.grid}>
      <Row aria-hidden gap={SPACING.xs}>
        <View style={styles.regionName} />
        {Object.values(DIARY_DIFFICULTY_NAMES).map((name) => (
          <Fill key={name}>
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {name}
            </Text>
          </Fill>
        ))}
      </Row>
      {regionNames.map((regionName) => (
        <Row key={regionName} gap={SPACING.xs}>
          <View style={styles.regionName}>
            <Text variant="smallStrong">{regionName}</Text>
          </View>
          {evaluations
            .filter(({ tier }) => tier.regionName === regionName)
            .map((evaluation) => (
              <TierCell key={evaluation.tier.id} evaluation={evaluation} account={account} />
            ))}
        </Row>
      ))}
      <Text variant="small" color="textMuted" style={styles.legend}>
        Each tier shows the skills left to train or, once your levels are enough, the quests you
        haven’t ticked.
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ touchSize }) => ({
  grid: { gap: SPACING.xs },
  regionName: { flex: 1.5 },
  cell: {
    flex: 1,
    minHeight: touchSize,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unit: { marginTop: -SPACING.xs },
  taskProgress: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: 2 },
  legend: { paddingTop: SPACING.sm },
}));

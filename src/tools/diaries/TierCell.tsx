import checkIcon from '@iconify-icons/lucide/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getDiaryTierName } from '../../features/diaries/diaries';
import type { TierEvaluation } from '../../features/diaries/evaluateTier';
import type { Account } from '../../game/evaluateRequirement';
import { useToolHost } from '../../host/ToolHost';
import { applyAlpha } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { summarizeTier } from './summarizeTier';

/** Four cells share a line, so their text follows the font scale only this far. */
export const MAX_CELL_FONT_SCALE = 1.4;

export function TierCell({
  evaluation,
  account,
}: {
  evaluation: TierEvaluation;
  account: Account;
}): ReactNode {
  const { navigateToTool } = useToolHost();
  const { colors, isCompact } = useTheme();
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
          <Text
            variant="strong"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          >
            {figure}
          </Text>
          {unit !== undefined && (
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={isCompact ? 1 : MAX_CELL_FONT_SCALE}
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

const useStyles = createStylesHook(({ touchSize }) => ({
  cell: {
    flex: 1,
    minHeight: touchSize,
    // Reserves the height of `taskProgress` below the text.
    paddingTop: 2,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unit: { marginTop: -SPACING.xs },
  taskProgress: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: 0 },
}));

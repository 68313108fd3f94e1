import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ItemIcon } from '../../features/icons/ItemIcon';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { FigureRow } from '../../features/skills/FigureRow';
import { formatNumber } from '../../game/quantity';
import { applyAlpha } from '../../ui/colors';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import type { ActionRowData } from './actionRows';

export const ActionRow = memo(function ActionRow({
  action,
  xpPerAction,
  actionCount,
  isLocked,
  isPinned,
}: ActionRowData & { isPinned: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={isPinned && styles.pinnedRow}>
      <FigureRow
        leading={
          <View style={isLocked && styles.lockedIcon}>
            {action.itemId === undefined ? (
              <SkillIcon skillId={action.skillId} />
            ) : (
              <ItemIcon itemId={action.itemId} />
            )}
          </View>
        }
        title={isLocked ? <Text color="textMuted">{action.name}</Text> : action.name}
        subtitle={`${isLocked ? 'Needs level' : 'Level'} ${action.level} · ${formatNumber(xpPerAction, 2)} XP`}
        figure={actionCount === null ? formatNumber(null) : `× ${formatNumber(actionCount)}`}
        figureColor={isLocked ? 'textMuted' : 'accent'}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  pinnedRow: { backgroundColor: applyAlpha(colors.accent, 0.12) },
  lockedIcon: { opacity: 0.4 },
}));

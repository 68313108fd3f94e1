import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { MAX_LEVEL } from '../../game/experience';
import { formatNumber } from '../../game/quantity';
import { getSkillName, SKILL_GRID_ORDER, type SkillId } from '../../game/skills';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { applyAlpha } from '../../ui/colors';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getSkillGoal } from './getSkillGoal';
import type { HiscoresView } from './useHiscoresView';

/** The game's three columns, or six where height is scarce. */
export function useSkillColumnCount(): number {
  const { isCompact } = useTheme();
  return useHasTwoPanes() || isCompact ? 6 : 3;
}

function SkillCell({ skillId, view }: { skillId: SkillId; view: HiscoresView }): ReactNode {
  const { isCompact } = useTheme();
  const isNarrow = useHasTwoPanes();
  const styles = useStyles();
  const row = view.rows.find(({ id }) => id === skillId);
  const level = row?.value ?? null;
  const fraction = (row && getSkillGoal(row, view.hasVirtualLevels)?.fraction) ?? 0;
  const isSelected = view.selectedSkill?.id === skillId;
  const regularIconSize = isNarrow ? 26 : 34;
  const levelColor = level !== null && level >= MAX_LEVEL ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={`${getSkillName(skillId)}, level ${level ?? 'unknown'}`}
      aria-selected={isSelected}
      hitSlop={2}
      onPress={() => view.toggleSkill(skillId)}
      style={[styles.cell, isNarrow && styles.narrowCell, isSelected && styles.selectedCell]}
    >
      <SkillIcon skillId={skillId} size={isCompact ? 20 : regularIconSize} />
      <Text
        variant="figure"
        color={level === null ? 'textMuted' : levelColor}
        align={isCompact || isNarrow ? 'center' : 'right'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.level, isNarrow && styles.narrowLevel]}
      >
        {formatNumber(level)}
      </Text>
      <View style={[styles.progress, { right: `${(1 - fraction) * 100}%` }]} />
    </Touchable>
  );
}

/** The 24 skills in the order of the game's skills tab. With `height`, the rows share it. */
export function SkillGrid({ view, height }: { view: HiscoresView; height?: number }): ReactNode {
  const styles = useStyles();
  const columnCount = useSkillColumnCount();
  const gridRows = Array.from({ length: SKILL_GRID_ORDER.length / columnCount }, (_, index) =>
    SKILL_GRID_ORDER.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View style={[styles.grid, { height }]}>
      {gridRows.map((skillIds, index) => (
        <View key={index} style={styles.row}>
          {skillIds.map((skillId) => (
            <SkillCell key={skillId} skillId={skillId} view={view} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardColor, isCompact, touchSize }) => {
  const cellGap = isCompact ? 2 : SPACING.xs;
  return {
    grid: { gap: cellGap, padding: isCompact ? 3 : 0, paddingBottom: isCompact ? 7 : 0 },
    row: { flexGrow: 1, flexDirection: 'row', gap: cellGap },
    cell: {
      flex: 1,
      minHeight: isCompact ? 0 : touchSize,
      paddingLeft: isCompact ? 1 : 6,
      paddingRight: isCompact ? 0 : SPACING.md,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: isCompact ? 6 : RADIUS.small + 2,
      borderWidth: 1,
      borderColor: 'transparent',
      backgroundColor: cardColor,
    },
    narrowCell: { minHeight: 44, paddingLeft: SPACING.xs, paddingRight: 0 },
    selectedCell: { borderColor: colors.accent },
    level: { flex: 1, fontSize: isCompact ? 13 : 20 },
    narrowLevel: { fontSize: 17 },
    progress: {
      position: 'absolute',
      left: 0,
      bottom: 0,
      height: 2,
      backgroundColor: applyAlpha(colors.accent, 0.7),
    },
  };
});

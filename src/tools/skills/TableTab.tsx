import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToolState } from '../../features/storage/toolState';
import { clamp } from '../../game/clamp';
import { getLevelForXp, getXpForLevel, MAX_LEVEL, MAX_VIRTUAL_LEVEL } from '../../game/experience';
import { formatNumber } from '../../game/quantity';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { applyAlpha } from '../../ui/colors';
import { Chip } from '../../ui/Chip';
import { Fill, Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { Text, type TextProps } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { SkillTabs } from './SkillTabs';
import { skillsToolState } from './skillsToolState';

const VIRTUAL_LEVELS = Array.from({ length: MAX_VIRTUAL_LEVEL }, (_, index) => index + 1);
const REAL_LEVELS = VIRTUAL_LEVELS.slice(0, MAX_LEVEL);
/** Four columns of up to eleven characters must fit on one line. */
const MAX_TABLE_FONT_SCALE = 1.2;
const COLUMN_TITLES = ['Level', 'XP', 'Difference', 'To go'];

function TableCells({ cells, ...textProps }: TextProps & { cells: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible gap={SPACING.xs} style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          {...textProps}
          align={index === 0 ? 'left' : 'right'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={index === 0 ? styles.levelCell : styles.xpCell}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

const LevelRow = memo(function LevelRow(props: {
  level: number;
  currentXp: number | null;
  isCurrent: boolean;
}): ReactNode {
  const { level, currentXp, isCurrent } = props;
  const styles = useStyles();
  const xp = getXpForLevel(level);
  const isReached = currentXp !== null && xp <= currentXp;
  const difference = level === 1 ? null : xp - getXpForLevel(level - 1);
  const remainingXp = currentXp === null || isReached ? null : xp - currentXp;
  const otherColor = isReached ? 'textMuted' : 'text';
  return (
    <View aria-selected={isCurrent} style={[styles.levelRow, isCurrent && styles.currentRow]}>
      <TableCells
        cells={[level, xp, difference, remainingXp].map((value) => formatNumber(value))}
        variant={isCurrent ? 'smallStrong' : 'small'}
        color={isCurrent ? 'accent' : otherColor}
      />
    </View>
  );
});

export function TableTab({ currentXp }: { currentXp: number | null }): ReactNode {
  const [{ areVirtualLevelsShown }, setState] = useToolState(skillsToolState);
  const hasStackedLayout = useHasStackedLayout();
  const levels = areVirtualLevelsShown ? VIRTUAL_LEVELS : REAL_LEVELS;
  const currentLevel = currentXp === null ? 0 : Math.min(getLevelForXp(currentXp), levels.length);
  const virtualLevelsChip = (
    <Chip
      label="Virtual levels"
      isSelected={areVirtualLevelsShown}
      onPress={() => setState({ areVirtualLevelsShown: !areVirtualLevelsShown })}
    />
  );
  const header = (
    <>
      <Row>
        <Fill>
          <SkillTabs />
        </Fill>
        {!hasStackedLayout && virtualLevelsChip}
      </Row>
      {hasStackedLayout && <Row>{virtualLevelsChip}</Row>}
    </>
  );
  return (
    <Screen header={header}>
      <TableCells cells={COLUMN_TITLES} variant="caption" color="textMuted" />
      <ListBody
        // A new key applies `initialScrollIndex` again, as when the hiscores arrive late.
        key={currentLevel}
        data={levels}
        initialScrollIndex={clamp(currentLevel - 2, 0, levels.length - 1)}
        keyExtractor={String}
        renderItem={({ item }) => (
          <LevelRow level={item} currentXp={currentXp} isCurrent={item === currentLevel} />
        )}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors, gutter, isCompact }) => ({
  row: { paddingHorizontal: gutter + SPACING.xs, paddingVertical: SPACING.xs },
  levelRow: { paddingVertical: isCompact ? 0 : SPACING.sm },
  currentRow: { backgroundColor: applyAlpha(colors.accent, 0.12) },
  levelCell: { flex: 1 },
  xpCell: { flex: 2.4 },
}));

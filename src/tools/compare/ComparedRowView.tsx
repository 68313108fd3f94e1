import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { HiscoresRowIcon } from '../../features/player/HiscoresRowIcon';
import { formatChange, formatNumber, formatQuantity } from '../../game/quantity';
import { useHasStackedLayout, useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import type { ComparedRow, Side } from './compareRows';

/** The first player's lead or deficit, such as "+25 levels · +5.1m XP". */
function formatDifference({ valueDifference, xpDifference, winner, left }: ComparedRow): string {
  if (winner === null) return valueDifference === 0 && left?.value ? 'Tied' : '';
  if (valueDifference === null) return '';
  if (xpDifference === null) return formatChange(valueDifference);
  const levelUnit = Math.abs(valueDifference) === 1 ? 'level' : 'levels';
  const parts = [
    valueDifference ? `${formatChange(valueDifference)} ${levelUnit}` : null,
    xpDifference ? `${formatChange(xpDifference, formatQuantity)} XP` : null,
  ];
  return parts.filter((part) => part !== null).join(' · ');
}

function SideValue({ row, side }: { row: ComparedRow; side: Side }): ReactNode {
  const { value = null, xp = null } = row[side] ?? {};
  const styles = useStyles();
  const isStacked = useHasStackedLayout();
  const columnStyle = useHasTwoPanes() ? styles.wideValue : styles.value;
  const neutralColor = value === null ? 'textMuted' : 'text';
  return (
    <View style={isStacked ? styles.stackedValue : columnStyle}>
      <Text
        variant="strong"
        color={row.winner === side ? 'positive' : neutralColor}
        align={side}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatNumber(value)}
      </Text>
      {xp !== null && (
        <Text variant="caption" color="textMuted" align={side} numberOfLines={1}>
          {formatQuantity(xp)}
        </Text>
      )}
    </View>
  );
}

export const ComparedRowView = memo(function ComparedRowView({
  row,
}: {
  row: ComparedRow;
}): ReactNode {
  const { isCompact } = useTheme();
  const difference = formatDifference(row);
  const styles = useStyles();
  const values = `${formatNumber(row.left?.value)} against ${formatNumber(row.right?.value)}`;
  const isStacked = useHasStackedLayout();
  const align = isStacked ? 'center' : undefined;
  const caption = (
    <>
      <Text variant="strong" align={align} numberOfLines={2}>
        {row.name}
      </Text>
      {difference !== '' && (
        <Text variant="caption" color="textMuted" align={align}>
          {difference}
        </Text>
      )}
    </>
  );
  return (
    <View accessible aria-label={`${row.name}: ${values} ${difference}`} style={styles.row}>
      {isStacked && caption}
      <Row>
        <SideValue row={row} side="left" />
        <HiscoresRowIcon row={row} size={isCompact ? 28 : 36} />
        {!isStacked && <Fill>{caption}</Fill>}
        <SideValue row={row} side="right" />
      </Row>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, gutter, isCompact }) => ({
  row: {
    minHeight: isCompact ? 40 : 56,
    justifyContent: 'center',
    marginHorizontal: isCompact ? 0 : gutter,
    paddingHorizontal: isCompact ? gutter : SPACING.md,
    paddingVertical: isCompact ? 2 : SPACING.xs,
    borderTopWidth: 1,
    borderColor: isCompact ? colors.border : colors.surfaceRaised,
  },
  value: { width: '17%' },
  // Centres the icon and the name between the two players.
  wideValue: { width: '35%' },
  stackedValue: { flex: 1 },
}));

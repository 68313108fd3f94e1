import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { createStylesHook, SPACING } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** A string, or inline content such as `HighlightedText`. */
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control beside the pressable area, so that screen readers reach both. */
  accessory?: ReactNode;
  /** The line limit of the title and of the subtitle; 0 removes it. */
  lineCount?: number;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
  lineCount = 2,
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, accessory !== undefined && styles.rowBesideAccessory];
  const content = (
    <>
      {leading}
      <Fill>
        <Text variant="strong" numberOfLines={lineCount || undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted" numberOfLines={lineCount || undefined}>
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {trailing}
    </>
  );
  const row = touchableProps.onPress ? (
    <Touchable {...touchableProps} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
  if (accessory === undefined) return row;
  return (
    <Row gap={0} style={styles.accessoryRow}>
      {row}
      {accessory}
    </Row>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  row: {
    minHeight: isCompact ? 44 : 56,
    paddingHorizontal: gutter,
    paddingVertical: isCompact ? SPACING.xs : SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isCompact ? SPACING.sm : SPACING.md,
  },
  rowBesideAccessory: { flex: 1, paddingRight: SPACING.xs },
  accessoryRow: { paddingRight: isCompact ? 0 : SPACING.xs },
}));

import checkIcon from '@iconify-icons/lucide/check';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { FREE_WINDOW_LIMIT } from '../../overlay/openWindows';
import { applyAlpha, type ColorName } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Card, Divider, Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';

const INCLUDED = 'included';
/** The value columns have a fixed width, so their text follows the font scale only this far. */
const MAX_VALUE_FONT_SCALE = 1.2;

const FEATURES = [
  { name: 'Floating windows', freeValue: String(FREE_WINDOW_LIMIT), proValue: 'Unlimited' },
  { name: 'Every tool', freeValue: INCLUDED, proValue: INCLUDED },
  { name: 'No ads', freeValue: INCLUDED, proValue: INCLUDED },
];

function PlanValue({ value, color }: { value: string; color: ColorName }): ReactNode {
  if (value === INCLUDED) return <Icon icon={checkIcon} color={color} />;
  return (
    <Text variant="strong" color={color} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
      {value}
    </Text>
  );
}

export function PlanComparison(): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <Row gap={0} aria-hidden>
        <Fill />
        <View style={[styles.cell, styles.freeCell]}>
          <Text variant="overline" color="textMuted" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
            Free
          </Text>
        </View>
        <View style={[styles.cell, styles.proCell]}>
          <Text variant="overline" color="accent" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
            Pro
          </Text>
        </View>
      </Row>
      {FEATURES.map(({ name, freeValue, proValue }) => (
        <Fragment key={name}>
          <Divider />
          <Row gap={0} accessible aria-label={`${name}. Free: ${freeValue}. Pro: ${proValue}.`}>
            <Fill style={styles.nameCell}>
              <Text variant="strong">{name}</Text>
            </Fill>
            <View style={[styles.cell, styles.freeCell]}>
              <PlanValue value={freeValue} color="textMuted" />
            </View>
            <View style={[styles.cell, styles.proCell]}>
              <PlanValue value={proValue} color="accent" />
            </View>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, gutter }) => ({
  nameCell: { paddingLeft: gutter, paddingVertical: SPACING.lg },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  freeCell: { width: 56 },
  proCell: { width: 96, backgroundColor: applyAlpha(colors.accent, 0.1) },
}));

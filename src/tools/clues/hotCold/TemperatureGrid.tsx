import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TEMPERATURES, type Temperature } from '../../../game/hotCold';
import { useIsTallScreen } from '../../../host/useIsTallScreen';
import { applyAlpha, type ColorName } from '../../../ui/colors';
import { ScrollBody } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const TEMPERATURE_COLORS: Record<Temperature, ColorName> = {
  'Ice cold': 'info',
  'Very cold': 'info',
  Cold: 'info',
  Warm: 'accent',
  Hot: 'negative',
  'Very hot': 'negative',
  'Incredibly hot': 'negative',
  'Visibly shaking': 'positive',
};

export function TemperatureGrid({
  onSelect,
}: {
  onSelect: (temperature: Temperature) => void;
}): ReactNode {
  const { colors, isCompact } = useTheme();
  const styles = useStyles();
  const isTall = useIsTallScreen();
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      {isTall && (
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          What does the device say?
        </Text>
      )}
      <View style={styles.grid}>
        {TEMPERATURES.map((temperature) => {
          const backgroundColor = applyAlpha(colors[TEMPERATURE_COLORS[temperature]], 0.2);
          return (
            <Touchable key={temperature} onPress={() => onSelect(temperature)} style={styles.cell}>
              <View style={[styles.key, { backgroundColor }]}>
                <Text variant={isCompact ? 'smallStrong' : 'strong'} align="center">
                  {temperature}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollBody>
  );
}

const useStyles = createStylesHook(({ touchSize, isCompact }) => {
  const keyMargin = isCompact ? 2 : SPACING.xs;
  const borderRadius = isCompact ? RADIUS.small : RADIUS.card;
  return {
    body: isCompact ? { paddingTop: 2, paddingBottom: 0 } : {},
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -keyMargin },
    cell: { width: '50%', minHeight: isCompact ? touchSize : touchSize + SPACING.sm, borderRadius },
    key: {
      flexGrow: 1,
      margin: keyMargin,
      paddingHorizontal: SPACING.xs,
      borderRadius,
      justifyContent: 'center',
    },
  };
});

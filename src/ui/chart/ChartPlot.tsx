import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Text } from '../Text';
import { useTheme } from '../theme';
import type { ChartData } from './chartData';
import { AXIS_LABEL_HEIGHT, TIME_LABEL_WIDTH, type ChartLayout } from './chartLayout';
import { getBandPath, getLinePaths, getVolumePath, VOLUME_BAR_PITCH } from './chartPaths';

/** The layout reserves a fixed space for each label. */
const LABEL_PROPS = { variant: 'caption', color: 'textMuted', allowFontScaling: false } as const;
/** A time label whose tick is nearer to the left edge than this would be clipped. */
const MIN_TIME_TICK_X = 18;

/** The static part of a chart: grid, band, lines, volume bars and axis labels. */
export const ChartPlot = memo(function ChartPlot({
  data,
  layout,
}: {
  data: ChartData;
  layout: ChartLayout;
}): ReactNode {
  const { colors, isCompact } = useTheme();
  const { getX, getY, plotRight, plotBottom, valueTicks, timeTicks } = layout;
  const gridPath = valueTicks.map(({ value }) => `M0,${getY(value)}H${plotRight}`).join('');
  const lines = useMemo(
    () => data.lines.map((line, index) => ({ ...line, ...getLinePaths(data, layout, index) })),
    [data, layout],
  );

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width="100%" height="100%" fill="none">
        <Path d={gridPath} stroke={colors.border} strokeDasharray="3 4" />
        {data.hasBand && (
          <Path
            d={getBandPath(data, layout)}
            fill={colors[data.lines[0].color]}
            fillOpacity={0.12}
          />
        )}
        <Path
          d={getVolumePath(data, layout)}
          stroke={colors.iconBackground}
          strokeWidth={VOLUME_BAR_PITCH - 1.5}
        />
        {lines.map(({ label, color, solid, dots, gaps }) => (
          <G key={label} stroke={colors[color]} strokeLinecap="round" strokeLinejoin="round">
            <Path d={gaps} strokeOpacity={0.55} strokeWidth={1} />
            <Path d={solid} strokeWidth={isCompact ? 1.5 : 1.75} />
            <Path d={dots} strokeWidth={isCompact ? 2 : 2.5} />
          </G>
        ))}
      </Svg>
      {valueTicks.map(({ value, label }) => (
        <Text key={value} {...LABEL_PROPS} style={[styles.valueLabel, { top: getY(value) }]}>
          {label}
        </Text>
      ))}
      {timeTicks
        .filter(({ value }) => getX(value) >= MIN_TIME_TICK_X)
        .map(({ value, label }) => (
          <Text
            key={value}
            {...LABEL_PROPS}
            align="center"
            style={[styles.timeLabel, { top: plotBottom, left: getX(value) }]}
          >
            {label}
          </Text>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { flex: 1, pointerEvents: 'none' },
  valueLabel: { position: 'absolute', right: 0, marginTop: -AXIS_LABEL_HEIGHT / 2 },
  timeLabel: {
    position: 'absolute',
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    marginTop: 2,
  },
});

import type { ReactNode } from 'react';
import { useToolState } from '../../../features/storage/toolState';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { ThemeContext, THEMES, useTheme } from '../../../ui/theme';
import { chartState } from '../pricesState';
import { PRICE_RANGES } from './priceRanges';

/** The track is filled with `cardColor`, which is invisible on the chart's card. */
const ON_CARD_THEMES = {
  dark: { ...THEMES.dark, cardColor: THEMES.dark.colors.background },
  light: { ...THEMES.light, cardColor: THEMES.light.colors.background },
};

export function RangeSelector(): ReactNode {
  const theme = useTheme();
  const [{ lookback }, setChartState] = useToolState(chartState);
  return (
    <ThemeContext value={theme.isCompact ? theme : ON_CARD_THEMES[theme.colorScheme]}>
      <SegmentedControl
        options={Object.values(PRICE_RANGES)}
        selectedValue={lookback}
        onSelect={(value) => setChartState({ lookback: value })}
      />
    </ThemeContext>
  );
}

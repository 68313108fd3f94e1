import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../game/clamp';
import { useToolHost } from '../../host/ToolHost';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import type { ColorName } from '../../ui/colors';
import { Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { TimerIcon, type TimerIconProps } from './TimerIcon';

/** The length of `23:59:59`. A longer figure, such as `2d 16h 55m`, needs a smaller font. */
const MAX_SHORT_FIGURE_LENGTH = 8;
const LONG_FIGURE_FONT_TO_RING_RATIO = 1 / 8;

interface DialLayoutProps {
  preset: TimerIconProps['preset'];
  figure: string;
  caption: string;
  fraction: number;
  colors: { ring: ColorName; figure: ColorName };
  footer: ReactNode;
  children?: ReactNode;
}

/** One large figure: inside a ring where there is height, otherwise beside it. */
export function DialLayout(props: DialLayoutProps): ReactNode {
  const { preset, figure, caption, fraction, colors, footer, children } = props;
  const { contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const isTall = useIsTallScreen();
  const isLongFigure = figure.length > MAX_SHORT_FIGURE_LENGTH;
  const isFittedToRing = isTall && isLongFigure;
  const isEnlarged = isCompact && !isLongFigure && !children;
  const windowRingSize = isEnlarged ? 68 : 56;
  const sideRingSize = isCompact ? windowRingSize : 96;
  const ringSize = isTall ? clamp(contentSize.height * 0.4, 232, 280) : sideRingSize;
  const figureText = (
    <Text
      variant="display"
      color={colors.figure}
      numberOfLines={1}
      maxFontSizeMultiplier={isFittedToRing || isEnlarged ? 1 : 1.3}
      style={[
        isFittedToRing && { fontSize: ringSize * LONG_FIGURE_FONT_TO_RING_RATIO },
        isEnlarged && styles.enlargedFigure,
      ]}
    >
      {figure}
    </Text>
  );
  const captionText = (
    <Text color="textMuted" align={isTall ? 'center' : undefined}>
      {caption}
    </Text>
  );

  return (
    <Screen footer={footer}>
      <ScrollBody>
        {isTall ? (
          <View style={styles.tallDial}>
            <ProgressRing size={ringSize} fraction={fraction} color={colors.ring}>
              <TimerIcon preset={preset} size={ringSize * 0.28} />
              <View style={styles.tallFigure}>{figureText}</View>
            </ProgressRing>
            {captionText}
          </View>
        ) : (
          <Row gap={SPACING.md} style={styles.wideDial}>
            <ProgressRing size={ringSize} fraction={fraction} color={colors.ring}>
              <TimerIcon preset={preset} size={ringSize * 0.78} />
            </ProgressRing>
            <View style={styles.wideLabels}>
              {figureText}
              {captionText}
            </View>
          </Row>
        )}
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tallDial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  tallFigure: { paddingTop: SPACING.sm },
  enlargedFigure: { fontSize: 42, lineHeight: 50 },
  wideDial: { flexGrow: 1, justifyContent: 'center' },
  wideLabels: { flexShrink: 1 },
});

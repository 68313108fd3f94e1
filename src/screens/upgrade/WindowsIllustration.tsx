import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { ToolId } from '../../host/toolRoutes';
import { ToolIcon } from '../../tools/ToolIcon';
import { getTool } from '../../tools/toolRegistry';
import { applyAlpha, COLORS } from '../../ui/colors';
import { Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, ThemeContext, THEMES } from '../../ui/theme';

/** The drawing is laid out at this size and then scaled. */
const CANVAS = { width: 380, height: 224 };

const WINDOWS: { toolId: ToolId; value: string; label: string; left: number; top: number }[] = [
  { toolId: 'timers', value: '42:10', label: 'Herb patch', left: 14, top: 16 },
  { toolId: 'prices', value: '1.46m', label: 'Abyssal whip', left: 136, top: 30 },
  { toolId: 'fairy-rings', value: 'C K S', label: 'Canifis', left: 26, top: 118 },
  { toolId: 'tracker', value: '+212k XP', label: 'Today', left: 148, top: 130 },
];

const BUBBLES: { toolId: ToolId; top: number }[] = [
  { toolId: 'clues', top: 18 },
  { toolId: 'quests', top: 66 },
  { toolId: 'world-map', top: 114 },
  { toolId: 'notepad', top: 162 },
];

function Landscape(): ReactNode {
  return (
    <Svg {...CANVAS}>
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#3B2F45" />
          <Stop offset="0.4" stopColor="#A8663C" />
          <Stop offset="0.65" stopColor="#F2C14E" />
        </LinearGradient>
      </Defs>
      <Rect {...CANVAS} fill="url(#sky)" />
      <Circle cx={290} cy={92} r={30} fill="#FBE3A0" />
      <Path d="M0 118l44-30 52 34 56-22 60 24 40-12 60 14 68-28v126H0z" fill="#7A5638" />
      <Path d="M266 150v-42h4v4h4v-4h4v14h6V98l7-14 7 14v24h6v-14h4v4h4v-4h4v42z" fill="#33291F" />
      <Path d="M0 158l70-20 90 22 106-16h54l60 18v62H0z" fill="#4A5430" />
      <Path d="M0 196l96-20 110 22 80-14 94 16v24H0z" fill="#343D24" />
      <Path d="M287 144h8l6 26-12 22 14 32h-38l6-34 18-21z" fill="#9A7B4C" />
    </Svg>
  );
}

function MiniatureWindow({ toolId, value, label, left, top }: (typeof WINDOWS)[number]): ReactNode {
  const tool = getTool(toolId);
  return (
    <View style={[styles.window, { left, top }]}>
      <Row gap={SPACING.xs} style={styles.titleBar}>
        <ToolIcon tool={tool} size={14} />
        <Text variant="smallStrong" allowFontScaling={false} numberOfLines={1}>
          {tool.title}
        </Text>
      </Row>
      <View style={styles.windowContent}>
        <Text variant="display" allowFontScaling={false} numberOfLines={1}>
          {value}
        </Text>
        <Text variant="small" color="textMuted" allowFontScaling={false} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A decorative drawing of eight floating windows over a game. */
export function WindowsIllustration({ width }: { width: number }): ReactNode {
  const scale = width / CANVAS.width;
  return (
    <View aria-hidden style={[styles.frame, { width, height: CANVAS.height * scale }]}>
      <ThemeContext value={THEMES.window}>
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <Landscape />
          {WINDOWS.map((miniature) => (
            <MiniatureWindow key={miniature.toolId} {...miniature} />
          ))}
          {BUBBLES.map(({ toolId, top }) => (
            <View key={toolId} style={[styles.bubble, { top }]}>
              <ProgressRing size={40} fraction={0}>
                <ToolIcon tool={getTool(toolId)} size={20} />
              </ProgressRing>
            </View>
          ))}
        </View>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: CANVAS,
  window: {
    position: 'absolute',
    width: 112,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: applyAlpha(COLORS.dark.text, 0.3),
    backgroundColor: applyAlpha(COLORS.dark.background, 0.9),
    overflow: 'hidden',
  },
  titleBar: {
    height: 24,
    paddingHorizontal: SPACING.sm,
    backgroundColor: COLORS.dark.surfaceRaised,
  },
  windowContent: { paddingHorizontal: SPACING.sm, paddingVertical: 6 },
  bubble: {
    position: 'absolute',
    right: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.background,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { applyAlpha, COLORS } from '../../../ui/colors';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme';
import { getFloorName, type MapBadge, type MapMarker } from '../mapMarker';
import {
  BADGE_SIZE,
  DOT_SIZE,
  LABEL_STYLES,
  MAX_LABEL_WIDTH,
  REGION_LABEL_SIZE,
  TEXT_BADGE_WIDTH,
  type PlacedLabel,
} from './placeAnnotations';

// Each symbol positions itself around the origin of its parent. The map is dark in both themes.
const { accent, background, info, text } = COLORS.dark;
export const PIN_SIZE = { width: 28, height: 36 };
const CAPTION_WIDTH = 220;

function centerBox(width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

export function LabelSymbol({ label: { name, size }, offsetY }: PlacedLabel): ReactNode {
  const { fontSize } = LABEL_STYLES[size];
  const isRegion = size === REGION_LABEL_SIZE;
  return (
    <View style={[styles.labelBox, { marginTop: offsetY }]}>
      <Text
        variant={isRegion ? 'title' : 'strong'}
        color={isRegion ? 'accent' : 'text'}
        align="center"
        allowFontScaling={false}
        style={[styles.label, { fontSize, lineHeight: fontSize + 2 }]}
      >
        {name}
      </Text>
    </View>
  );
}

export function BadgeSymbol({ badge: { symbol, color } }: { badge: MapBadge }): ReactNode {
  const isText = typeof symbol === 'string';
  const box = centerBox(isText ? TEXT_BADGE_WIDTH : BADGE_SIZE, BADGE_SIZE);
  return (
    <View style={[box, styles.badge, { backgroundColor: COLORS.dark[color] }]}>
      {isText ? (
        <Text variant="overline" color="onAccent" allowFontScaling={false} style={styles.badgeText}>
          {symbol}
        </Text>
      ) : (
        <Icon icon={symbol} size={14} color="onAccent" />
      )}
    </View>
  );
}

function Pin(): ReactNode {
  return (
    <View testID="map-pin" style={styles.pin}>
      <Svg {...PIN_SIZE}>
        <Path
          d="M14 34.5C14 34.5 2 22.5 2 14a12 12 0 0 1 24 0c0 8.5-12 20.5-12 20.5z"
          fill={accent}
          stroke={background}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={14} cy={14} r={4.5} fill={background} />
      </Svg>
    </View>
  );
}

export function MarkerSymbol({
  marker: { point, label, kind = 'pin' },
}: {
  marker: MapMarker;
}): ReactNode {
  const floorName = kind === 'pin' ? getFloorName(point) : null;
  const caption = [label, floorName].filter(Boolean).join(' · ');
  return (
    <>
      {kind === 'pin' ? <Pin /> : <View style={styles[kind]} />}
      {caption !== '' && (
        <View style={styles.captionBox}>
          <View style={styles.caption}>
            <Text
              variant="smallStrong"
              align="center"
              numberOfLines={2}
              allowFontScaling={false}
              style={styles.captionText}
            >
              {caption}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelBox: centerBox(MAX_LABEL_WIDTH, 56),
  label: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: 5,
    backgroundColor: applyAlpha(background, 0.55),
    textShadowColor: '#000000',
    textShadowOffset: { width: 1, height: 1 },
    textShadowRadius: 2,
    userSelect: 'none',
  },
  badge: { borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: background },
  badgeText: { fontSize: 11, letterSpacing: 0.3, userSelect: 'none' },
  pin: { position: 'absolute', left: -PIN_SIZE.width / 2, top: -PIN_SIZE.height, ...PIN_SIZE },
  dot: {
    ...centerBox(DOT_SIZE, DOT_SIZE),
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: background,
    backgroundColor: accent,
  },
  player: {
    ...centerBox(20, 20),
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: text,
    backgroundColor: COLORS.light.info,
    boxShadow: `0 0 0 5px ${applyAlpha(info, 0.4)}`,
  },
  captionBox: {
    position: 'absolute',
    left: -CAPTION_WIDTH / 2,
    top: SPACING.md,
    width: CAPTION_WIDTH,
    height: 40,
    alignItems: 'center',
  },
  caption: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    backgroundColor: applyAlpha(background, 0.88),
  },
  captionText: { fontSize: 12, lineHeight: 16, userSelect: 'none' },
});

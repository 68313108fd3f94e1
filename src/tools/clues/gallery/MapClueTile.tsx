import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getClueTierLabel } from '../../../features/clues/clueLabels';
import { MapPreview } from '../../../features/map/MapPreview';
import { useIsMapReady } from '../../../features/map/useIsMapReady';
import type { Clue } from '../../../game/clue';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CLUE_TYPE_ICONS } from '../clueTypeIcons';
import { MapClueDrawing } from './MapClueDrawing';

/** Stands in for a drawing: the map around the spot, or else the solution in words. */
function DrawingFallback({ clue }: { clue: Clue }): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const point = clue.location?.point;
  if (useIsMapReady() && point) return <MapPreview markers={[{ point }]} style={styles.picture} />;
  return (
    <View style={styles.description}>
      {!isCompact && <Icon icon={CLUE_TYPE_ICONS.map} size={32} color="onParchment" />}
      <Text
        variant="smallStrong"
        color="onParchment"
        align="center"
        numberOfLines={5}
        maxFontSizeMultiplier={1.3}
      >
        {clue.solution}
      </Text>
    </View>
  );
}

interface MapClueTileProps {
  clue: Clue;
  onSelect: (clue: Clue) => void;
}

export const MapClueTile = memo(function MapClueTile({
  clue,
  onSelect,
}: MapClueTileProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const tierLabel = getClueTierLabel(clue);
  return (
    <Touchable
      aria-label={`${tierLabel} map: ${clue.solution}`}
      onPress={() => onSelect(clue)}
      style={styles.tile}
    >
      <View style={styles.frame}>
        <MapClueDrawing
          clue={clue}
          style={styles.picture}
          fallback={<DrawingFallback clue={clue} />}
        />
      </View>
      <Text
        variant="small"
        color="textMuted"
        numberOfLines={isCompact ? 1 : 2}
        maxFontSizeMultiplier={1.3}
      >
        {!isCompact && (
          <Text variant="smallStrong" maxFontSizeMultiplier={1.3}>
            {tierLabel} ·{' '}
          </Text>
        )}
        {clue.location?.name}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, gap, isCompact }) => {
  const borderRadius = isCompact ? RADIUS.small : RADIUS.card;
  return {
    tile: { flex: 1, padding: gap / 2, gap: isCompact ? 0 : SPACING.xs, borderRadius },
    frame: {
      aspectRatio: 1,
      borderRadius,
      overflow: 'hidden',
      backgroundColor: colors.parchment,
      pointerEvents: 'none',
    },
    picture: { width: '100%', height: '100%' },
    description: {
      flex: 1,
      padding: gap,
      gap: SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getClueTierLabel } from '../../../features/clues/clueLabels';
import { MapPreview } from '../../../features/map/MapPreview';
import { useIsMapReady } from '../../../features/map/useIsMapReady';
import type { Clue } from '../../../game/clue';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { MapClueDrawing } from './MapClueDrawing';

/** Stands in for a drawing: the map around the spot, or else the solution in words. */
function DrawingFallback({ clue }: { clue: Clue }): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const point = clue.location?.point;
  const isMapReady = useIsMapReady();
  return (
    <>
      <Text
        variant="caption"
        color="onParchment"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.notice}
      >
        No drawing
      </Text>
      {isMapReady && point ? (
        <MapPreview markers={[{ point }]} style={styles.map} />
      ) : (
        <View style={styles.description}>
          <Text
            variant="smallStrong"
            color="onParchment"
            align="center"
            numberOfLines={isCompact ? 3 : 5}
            maxFontSizeMultiplier={1.3}
          >
            {clue.solution}
          </Text>
        </View>
      )}
    </>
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
    notice: { paddingVertical: isCompact ? 2 : SPACING.xs },
    map: { flex: 1, borderRadius: 0 },
    description: {
      flex: 1,
      paddingHorizontal: gap,
      paddingBottom: gap,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});

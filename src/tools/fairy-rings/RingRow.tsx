import { memo, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import type { FairyRing, FairyRingSequence } from '../../features/fairyRings/fairyRings';
import { getMapRoute } from '../../features/map/mapRoute';
import { useToolHost } from '../../host/ToolHost';
import { HighlightedText } from '../../ui/HighlightedText';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { describeRequirements, describeTags } from './ringText';
import { useFavouriteRing } from './useFavouriteRing';

const MAX_CODE_FONT_SCALE = 1.3;

/** The plate widens with the font scale, so that all rows keep the same indent. */
function CodePlate({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_CODE_FONT_SCALE);
  const minWidth = (isCompact ? 50 : 62) * fontScale;
  return (
    <View style={[styles.plate, { minWidth }]}>
      <Text
        variant="figure"
        color="accent"
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={styles.code}
      >
        {text}
      </Text>
    </View>
  );
}

export const RingRow = memo(function RingRow({
  ring,
  query,
}: {
  ring: FairyRing;
  query: string;
}): ReactNode {
  const { navigateToTool } = useToolHost();
  const { code, name, point } = ring;
  const subtitle = [describeTags(ring), describeRequirements(ring)].filter(Boolean).join(' · ');
  return (
    <ListRow
      lineCount={0}
      leading={<CodePlate text={code} />}
      title={<HighlightedText text={name} query={query} />}
      subtitle={subtitle === '' ? undefined : <HighlightedText text={subtitle} query={query} />}
      accessory={<IconButton {...useFavouriteRing(code)} />}
      onPress={() =>
        navigateToTool(
          point
            ? getMapRoute(point, `${code} · ${name}`)
            : { toolId: 'fairy-rings', params: { code } },
        )
      }
    />
  );
});

export function SequenceRow({
  sequence: { codes, name, point },
}: {
  sequence: FairyRingSequence;
}): ReactNode {
  const { navigateToTool } = useToolHost();
  return (
    <ListRow
      leading={<CodePlate text={`×${codes.length}`} />}
      lineCount={0}
      title={name}
      subtitle={`Dial ${codes.join(', ')} in order`}
      onPress={() => navigateToTool(getMapRoute(point, name))}
    />
  );
}

const useStyles = createStylesHook(({ colors, plateSize, isCompact }) => ({
  plate: {
    minHeight: plateSize,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  code: { fontSize: isCompact ? 16 : 19, letterSpacing: 1.5, paddingLeft: 1.5 },
}));

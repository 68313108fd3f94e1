import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FairyRing, FairyRingSequence } from '../../features/fairyRings/fairyRings';
import { getMapRoute } from '../../features/map/mapRoute';
import { useToolHost } from '../../host/ToolHost';
import { HighlightedText } from '../../ui/HighlightedText';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { describeRequirements, describeTags } from './ringText';
import { useFavouriteRing } from './useFavouriteRing';

function CodePlate({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Text variant="figure" color="accent" maxFontSizeMultiplier={1.3} style={styles.code}>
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
    minWidth: isCompact ? 50 : 62,
    minHeight: plateSize,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  code: { fontSize: isCompact ? 16 : 19, letterSpacing: 1.5, paddingLeft: 1.5 },
}));

import type { ReactNode } from 'react';
import { cluesContent } from '../../../features/clues/cluesContent';
import { useContent } from '../../../features/content/content';
import { useDocument } from '../../../features/storage/storageHooks';
import { useToolHost } from '../../../host/ToolHost';
import { useToolHeader } from '../../../host/useToolHeader';
import { Fill, Row } from '../../../ui/layout';
import { ListBody } from '../../../ui/ListBody';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStylesHook, MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../../ui/theme';
import { clueTierDocument } from '../clueDocuments';
import { filterClues } from '../clueFilters';
import { TierPicker } from '../TierPicker';
import { useClueNavigation } from '../useClueNavigation';
import { MapClueTile } from './MapClueTile';

const MIN_TILE_WIDTH = { regular: 150, compact: 96 };

export function MapClueGallery(): ReactNode {
  useToolHeader({ title: 'Map clues' });
  const { contentSize, density } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const { openClue } = useClueNavigation();
  const [{ tier }] = useDocument(clueTierDocument);
  const { clues, isTierIgnored } = filterClues(useContent(cluesContent).records, 'map', tier);
  const width = Math.min(contentSize.width, MAX_CONTENT_WIDTH);
  const columnCount = Math.max(Math.floor(width / MIN_TILE_WIDTH[density]), 2);

  const header = (
    <Row style={styles.header}>
      <Fill>
        <Text variant={isCompact ? 'small' : 'body'} color="textMuted" maxFontSizeMultiplier={1.3}>
          {isTierIgnored ? `No ${tier} maps. Other tiers:` : 'Pick the map on your scroll.'}
        </Text>
      </Fill>
      <TierPicker />
    </Row>
  );
  return (
    <Screen>
      <ListBody
        scrollResetKey={tier}
        data={clues}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => <MapClueTile clue={item} onSelect={openClue} />}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter, gap }) => ({
  header: { paddingHorizontal: gap / 2, paddingTop: SPACING.xs, paddingBottom: gap / 2 },
  grid: { paddingHorizontal: gutter - gap / 2, paddingBottom: gutter },
}));

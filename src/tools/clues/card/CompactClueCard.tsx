import type { ReactNode } from 'react';
import { getClueTierLabel, getClueTitle } from '../../../features/clues/clueLabels';
import { MapPreview } from '../../../features/map/MapPreview';
import { useIsMapReady } from '../../../features/map/useIsMapReady';
import type { Clue } from '../../../game/clue';
import { Button } from '../../../ui/Button';
import { Fill, Row } from '../../../ui/layout';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { useClueNavigation } from '../useClueNavigation';
import { ClueHighlights, ClueNotes } from './ClueNotices';
import { FactRow } from './FactRow';
import { useClueFacts } from './useClueFacts';

/** The card in a window: the solution on the left, and the map on the right. */
export function CompactClueCard({ clue }: { clue: Clue }): ReactNode {
  const styles = useStyles();
  const { startNextClue, openMap } = useClueNavigation();
  const { mainFacts, travelFacts, markers } = useClueFacts(clue);
  const isMapReady = useIsMapReady();
  const mapPoint = isMapReady ? markers[0]?.point : undefined;

  const nextButton = <Button label="Next clue" onPress={startNextClue} />;
  return (
    <Row gap={0} style={styles.columns}>
      <Fill>
        <Screen footer={nextButton}>
          <ScrollBody>
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {getClueTierLabel(clue)} · {getClueTitle(clue)}
            </Text>
            <Text role="heading" variant="strong">
              {clue.solution}
            </Text>
            <ClueHighlights clue={clue} />
            {[...mainFacts, ...travelFacts].map((fact, index) => (
              <FactRow key={index} fact={fact} />
            ))}
            <ClueNotes clue={clue} />
          </ScrollBody>
        </Screen>
      </Fill>
      {mapPoint && (
        <MapPreview
          markers={markers}
          onPressPoint={() => openMap(mapPoint, clue.location?.name ?? clue.solution)}
          style={styles.map}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(() => ({
  columns: { flex: 1, alignItems: 'stretch' },
  map: { width: '40%', borderRadius: 0 },
}));

import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { MapPreview } from '../../../features/map/MapPreview';
import { useIsMapReady } from '../../../features/map/useIsMapReady';
import type { Clue } from '../../../game/clue';
import { useToolHost } from '../../../host/ToolHost';
import { Button } from '../../../ui/Button';
import { Card, Divider, Fill, Row, SectionHeading } from '../../../ui/layout';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { useClueNavigation } from '../useClueNavigation';
import type { ClueFact } from './ClueFact';
import { ClueHighlights, ClueNotes } from './ClueNotices';
import { ClueScroll } from './ClueScroll';
import { FactRow } from './FactRow';
import { useClueFacts } from './useClueFacts';

/** On a lower screen, a map moves into a second column, with "Next clue" below it. */
const SINGLE_COLUMN_MIN_HEIGHT = 400;

function FactCard({ facts }: { facts: ClueFact[] }): ReactNode {
  if (facts.length === 0) return null;
  return (
    <Card isPadded={false}>
      {facts.map((fact, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <FactRow fact={fact} />
        </Fragment>
      ))}
    </Card>
  );
}

export function ClueCard({ clue }: { clue: Clue }): ReactNode {
  const styles = useStyles();
  const { contentSize } = useToolHost();
  const { startNextClue } = useClueNavigation();
  const { mainFacts, travelFacts, markers } = useClueFacts(clue);
  const nextButton = <Button label="Next clue" onPress={startNextClue} />;
  const isMapReady = useIsMapReady();
  const isLow = contentSize.height < SINGLE_COLUMN_MIN_HEIGHT;
  const map = isMapReady && markers.length > 0 && (
    <MapPreview markers={markers} hasOpenButton style={isLow ? styles.sideMap : styles.inlineMap} />
  );
  const details = (
    <ScrollBody>
      <ClueScroll clue={clue} />
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {clue.solution}
      </Text>
      <ClueHighlights clue={clue} />
      {!isLow && map}
      <FactCard facts={mainFacts} />
      <ClueNotes clue={clue} />
      {travelFacts.length > 0 && <SectionHeading title="Getting there" />}
      <FactCard facts={travelFacts} />
    </ScrollBody>
  );

  if (!isLow || !map) return <Screen footer={nextButton}>{details}</Screen>;
  return (
    <Screen>
      <Row gap={0} style={styles.columns}>
        <Fill>{details}</Fill>
        <View style={styles.sideColumn}>
          {map}
          {nextButton}
        </View>
      </Row>
    </Screen>
  );
}

const useStyles = createStylesHook(({ gap, gutter }) => ({
  inlineMap: { height: 230 },
  columns: { flex: 1, alignItems: 'stretch' },
  sideColumn: {
    width: '42%',
    gap,
    paddingTop: SPACING.xs,
    paddingRight: gutter,
    paddingBottom: gap,
  },
  sideMap: { flex: 1 },
}));

import { Fragment, type ReactNode } from 'react';
import { MapPreview } from '../../../features/map/MapPreview';
import type { Clue } from '../../../game/clue';
import { useToolHost } from '../../../host/ToolHost';
import { Button } from '../../../ui/Button';
import { Card, Divider, SectionHeading } from '../../../ui/layout';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { useClueNavigation } from '../useClueNavigation';
import type { ClueFact } from './ClueFact';
import { ClueHighlights, ClueNotes } from './ClueNotices';
import { ClueScroll } from './ClueScroll';
import { FactRow } from './FactRow';
import { useClueFacts } from './useClueFacts';

/** On a lower screen, "Next clue" scrolls with the card and leaves the room to the solution. */
const MIN_HEIGHT_FOR_FOOTER = 400;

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
  const hasFooter = contentSize.height >= MIN_HEIGHT_FOR_FOOTER;

  return (
    <Screen footer={hasFooter && nextButton}>
      <ScrollBody>
        <ClueScroll clue={clue} />
        <Text role="heading" variant="title">
          {clue.solution}
        </Text>
        <ClueHighlights clue={clue} />
        {markers.length > 0 && <MapPreview markers={markers} hasOpenButton style={styles.map} />}
        <FactCard facts={mainFacts} />
        <ClueNotes clue={clue} />
        {travelFacts.length > 0 && <SectionHeading title="Getting there" />}
        <FactCard facts={travelFacts} />
        {!hasFooter && nextButton}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(() => ({
  map: { height: 230 },
}));

import skullIcon from '@iconify-icons/game-icons/skull-crossed-bones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Clue } from '../../../game/clue';
import { DIG_RADIUS, getHotColdTier } from '../../../game/hotCold';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card, Fill, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { CLUE_TYPE_ICONS } from '../clueTypeIcons';
import { useClueNavigation } from '../useClueNavigation';

function ChallengeAnswer({ question, answer, note }: NonNullable<Clue['challenge']>): ReactNode {
  const { isCompact } = useTheme();
  const questionText = (
    <Text variant="small" color={isCompact ? 'textMuted' : 'text'}>
      {note ? `${question} (${note})` : question}
    </Text>
  );
  if (isCompact) {
    return (
      <View accessible>
        <Text variant="figure" color="accent">
          Answer: {answer}
        </Text>
        {questionText}
      </View>
    );
  }
  return (
    <Card accessible>
      <Row gap={SPACING.lg}>
        <Fill>
          <Text variant="overline" color="textMuted">
            Challenge answer
          </Text>
          {questionText}
        </Fill>
        <Text variant="display" color="accent">
          {answer}
        </Text>
      </Row>
    </Card>
  );
}

/** What follows the solution directly: the Wilderness warning, the answer and the solver. */
export function ClueHighlights({ clue }: { clue: Clue }): ReactNode {
  const { isCompact } = useTheme();
  const { startSolver } = useClueNavigation();
  const { wildernessLevel, challenge, type } = clue;
  const advice = isCompact ? '' : '. Other players can attack you: bank what you want to keep.';
  return (
    <>
      {wildernessLevel !== undefined && (
        <Banner
          tone="negative"
          icon={skullIcon}
          message={`Wilderness level ${wildernessLevel}${advice}`}
        />
      )}
      {challenge && <ChallengeAnswer {...challenge} />}
      {type === 'hotCold' && (
        <Button
          variant="secondary"
          icon={CLUE_TYPE_ICONS.hotCold}
          label="Start the solver"
          onPress={() => startSolver(clue)}
        />
      )}
    </>
  );
}

export function ClueNotes({ clue }: { clue: Clue }): ReactNode {
  const digRadius = DIG_RADIUS[getHotColdTier(clue.tier)];
  const spotNotes =
    clue.type === 'hotColdLocation'
      ? [`Dig where the device shakes, within ${digRadius} squares of the spot.`]
      : [];
  return [...spotNotes, ...(clue.notes ?? [])].map((note) => <Banner key={note} message={note} />);
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createQuestsById, type Quest } from '../../features/quests/quests';
import { RequirementRow } from '../../features/requirements/RequirementRow';
import type { Account } from '../../game/evaluateRequirement';
import { formatCount } from '../../game/quantity';
import { useSingleton } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { Card, Fill, Row, SectionHeading } from '../../ui/layout';
import { createStylesHook, SPACING } from '../../ui/theme';
import { getPrerequisiteTree } from './prerequisiteTree';

/** Deeper levels would leave no room for the quest's name. */
const MAX_INDENT_COUNT = 5;

/** The direct prerequisites, which expand to the whole tree. */
export function PrerequisiteList({
  quest,
  account,
}: {
  quest: Quest;
  account: Account;
}): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const nodes = getPrerequisiteTree(quest, useSingleton(createQuestsById));
  const directNodes = nodes.filter(({ depth }) => depth === 0);
  const indirectCount = nodes.length - directNodes.length;
  if (nodes.length === 0) return null;

  return (
    <>
      <SectionHeading title="Quests needed" />
      <Card isPadded={false}>
        {(isExpanded ? nodes : directNodes).map(({ requirement, depth }) => (
          <Row key={requirement.questId + requirement.state} gap={0}>
            {Array.from({ length: Math.min(depth, MAX_INDENT_COUNT) }, (_, index) => (
              <View key={index} style={styles.indent} />
            ))}
            <Fill>
              <RequirementRow requirement={requirement} account={account} />
            </Fill>
          </Row>
        ))}
        {indirectCount > 0 && (
          <Button
            variant="text"
            label={
              isExpanded
                ? 'Hide earlier quests'
                : `Show ${formatCount(indirectCount, 'earlier quest')}`
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  indent: {
    width: SPACING.md,
    alignSelf: 'stretch',
    borderRightWidth: 1,
    borderColor: colors.iconBackground,
  },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { evaluateRequirement, type Account } from '../../game/evaluateRequirement';
import { isRequirementGroup, type Requirement } from '../../game/Requirement';
import { Card, Fill, Row, SectionHeading } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { RequirementRow } from './RequirementRow';
import { StatusLabel } from './StatusLabel';

interface RequirementListProps {
  title: string;
  requirements: readonly Requirement[];
  account: Account;
}

function RequirementNode({
  requirement,
  account,
}: {
  requirement: Requirement;
  account: Account;
}): ReactNode {
  const styles = useStyles();
  if (!isRequirementGroup(requirement))
    return <RequirementRow requirement={requirement} account={account} />;
  return (
    <View style={styles.group}>
      <Row accessible style={styles.groupHeading}>
        <Fill>
          <Text variant="smallStrong" color="accent">
            {requirement.type === 'anyOf' ? 'Any one of' : 'All of'}
          </Text>
        </Fill>
        <StatusLabel status={evaluateRequirement(requirement, account)} />
      </Row>
      {requirement.options.map((option, index) => (
        <RequirementNode key={index} requirement={option} account={account} />
      ))}
    </View>
  );
}

/** A titled card of requirements with their status. It renders nothing for an empty list. */
export function RequirementList({ title, requirements, account }: RequirementListProps): ReactNode {
  if (requirements.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Card isPadded={false}>
        {requirements.map((requirement, index) => (
          <RequirementNode key={index} requirement={requirement} account={account} />
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ colors, gutter }) => ({
  group: {
    marginLeft: SPACING.sm,
    marginVertical: SPACING.sm,
    borderLeftWidth: 2,
    borderColor: colors.iconBackground,
  },
  groupHeading: { paddingHorizontal: gutter, paddingVertical: SPACING.xs },
}));

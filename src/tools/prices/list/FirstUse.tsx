import twoCoinsIcon from '@iconify-icons/game-icons/two-coins';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { Row } from '../../../ui/layout';
import { ScrollBody } from '../../../ui/Screen';
import { SPACING } from '../../../ui/theme';

const EXAMPLE_QUERIES = ['whip', 'tbow', 'ppot', 'd bones'];

export function FirstUse({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <View>
        <EmptyState
          icon={twoCoinsIcon}
          title="Live Grand Exchange prices"
          message="Search by name or nickname. Star an item to keep its margin here."
        />
      </View>
      <Row style={styles.examples}>
        {EXAMPLE_QUERIES.map((text) => (
          <Chip key={text} label={text} onPress={() => onSearch(text)} />
        ))}
      </Row>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 0 },
  examples: { justifyContent: 'center', flexWrap: 'wrap', rowGap: 0, columnGap: SPACING.sm },
});

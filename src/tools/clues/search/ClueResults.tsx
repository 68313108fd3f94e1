import searchXIcon from '@iconify-icons/lucide/search-x';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDocument } from '../../../features/storage/storageHooks';
import { useToolState } from '../../../features/storage/toolState';
import { isClueOfTier, type Clue } from '../../../game/clue';
import { EmptyState } from '../../../ui/EmptyState';
import { HighlightQueryContext } from '../../../ui/HighlightedText';
import { ListBody } from '../../../ui/ListBody';
import { ScrollBody } from '../../../ui/Screen';
import { Skeleton, SkeletonRows } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../../ui/theme';
import { clueTierDocument } from '../clueDocuments';
import type { FilteredClues } from '../clueFilters';
import { clueSearchState } from '../clueToolState';
import { ClueRow } from './ClueRow';
import { TypePicker } from './TypePicker';

interface ClueResultsProps {
  /** Null while the index is being built. */
  results: FilteredClues | null;
  /** True beside the keypad. */
  isNarrow: boolean;
  onSelect: (clue: Clue) => void;
}

export function ClueResults({ results, isNarrow, onSelect }: ClueResultsProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const [{ query, type }, setSearch] = useToolState(clueSearchState);
  const [{ tier }] = useDocument(clueTierDocument);
  const renderClue = useCallback(
    ({ item }: { item: Clue }) => <ClueRow clue={item} onSelect={onSelect} />,
    [onSelect],
  );

  if (results === null) {
    return (
      <ScrollBody>
        <Skeleton>
          <SkeletonRows rowCount={3} />
        </Skeleton>
      </ScrollBody>
    );
  }

  if (results.clues.length === 0) {
    const advice = isNarrow
      ? 'Check the digits against the scroll.'
      : 'Try the first words, or their initials.';
    const showAllTypes = { label: 'Search all types', onPress: () => setSearch({ type: 'all' }) };
    return (
      <ScrollBody>
        <EmptyState
          icon={searchXIcon}
          title="No clue matches"
          message={advice}
          action={type === 'all' ? undefined : showAllTypes}
        />
      </ScrollBody>
    );
  }

  const hasClueOfTier = tier !== 'all' && results.clues.some((clue) => isClueOfTier(clue, tier));
  const header = (
    <View style={styles.header}>
      {isCompact && type !== 'all' && <TypePicker />}
      {results.isTierIgnored && (
        <Text variant="small" color="accent" style={styles.notice}>
          {hasClueOfTier
            ? 'Closest matches, from all tiers:'
            : `No ${tier} clue matches. Other tiers:`}
        </Text>
      )}
    </View>
  );
  return (
    <HighlightQueryContext value={query}>
      <ListBody
        scrollResetKey={`${type} ${tier} ${query}`}
        data={results.clues}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={renderClue}
      />
    </HighlightQueryContext>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  header: { paddingHorizontal: gutter, alignItems: 'flex-start' },
  notice: { paddingTop: isCompact ? 2 : SPACING.xs },
}));

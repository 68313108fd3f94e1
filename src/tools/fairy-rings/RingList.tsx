import mushroomsIcon from '@iconify-icons/game-icons/mushrooms';
import dialIcon from '@iconify-icons/lucide/circle-dot';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { normalizeRingCode } from '../../features/fairyRings/fairyRingSearch';
import { useToolState } from '../../features/storage/toolState';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Fill, Row, SectionHeading } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { Dials } from './Dials';
import { EMPTY_DIAL_SELECTION, isDialCode } from './dialCodes';
import { EMPTY_RING_FILTER, isFiltering, ringFilterState, type RingFilter } from './ringFilter';
import { RingRow, SequenceRow } from './RingRow';
import { NETWORK_REQUIREMENTS_TEXT } from './ringText';
import { useRingEntries, type RingEntry } from './useRingEntries';

function NoRings({ filter: { query, dials } }: { filter: RingFilter }): ReactNode {
  const code = normalizeRingCode(query) || dials.join('');
  return isDialCode(code) ? (
    <EmptyState
      icon={mushroomsIcon}
      title={`${code} leads nowhere`}
      message="No ring has this code. Check each letter."
    />
  ) : (
    <EmptyState
      icon={mushroomsIcon}
      title="No ring found"
      message="Try a code like BJS, a place or a boss."
    />
  );
}

export function RingList(): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const [filter, setFilter] = useToolState(ringFilterState);
  const { query } = filter;
  const entries = useRingEntries(filter, !isCompact);
  const listRef = useRef<FlashListRef<RingEntry>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  // A window has room for the search field or the dials, not for both.
  const showsDialsOnly = isCompact && filter.isDialling;
  const isDialled = filter.dials.some((letter) => letter !== null);
  const clearFilter = (): void => setFilter(EMPTY_RING_FILTER);
  useToolHeader({ onBack: showsDialsOnly ? clearFilter : undefined });

  function renderEntry({ item }: { item: RingEntry }): ReactElement {
    if (item.type === 'ring') return <RingRow ring={item.ring} query={query} />;
    if (item.type === 'sequence') return <SequenceRow sequence={item.sequence} />;
    return (
      <View style={styles.heading}>
        <SectionHeading title={item.title} />
      </View>
    );
  }

  const searchRow = (
    <Row gap={SPACING.xs}>
      <Fill>
        <SearchField
          label="Code, place or boss"
          value={query}
          onChangeText={(text) => setFilter({ ...EMPTY_RING_FILTER, query: text })}
        />
      </Fill>
      {isCompact && (
        <Button
          variant="secondary"
          icon={dialIcon}
          label="Dials"
          onPress={() => setFilter({ query: '', isDialling: true })}
        />
      )}
    </Row>
  );

  return (
    <Screen header={showsDialsOnly ? <Dials /> : searchRow}>
      <ListBody
        ref={listRef}
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderEntry}
        ListHeaderComponent={!isCompact && query === '' ? <Dials /> : null}
        ListEmptyComponent={<NoRings filter={filter} />}
        ListFooterComponent={
          <>
            {isDialled && (
              <Button
                variant="text"
                label="Clear dials"
                onPress={() => setFilter({ dials: EMPTY_DIAL_SELECTION })}
                style={styles.clearButton}
              />
            )}
            {!isFiltering(filter) && (
              <Text variant="small" color="textMuted" style={styles.footnote}>
                {NETWORK_REQUIREMENTS_TEXT}
              </Text>
            )}
          </>
        }
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  heading: { paddingHorizontal: gutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  clearButton: { alignSelf: 'center' },
  footnote: { padding: gutter },
}));

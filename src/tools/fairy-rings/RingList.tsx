import mushroomsIcon from '@iconify-icons/game-icons/mushrooms';
import dialIcon from '@iconify-icons/lucide/circle-dot';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { normalizeRingCode } from '../../features/fairyRings/fairyRingSearch';
import { useToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Fill, Row, SectionHeading } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { Dials } from './Dials';
import { EMPTY_DIAL_SELECTION, isDialCode } from './dialCodes';
import { EMPTY_RING_FILTER, isFiltering, ringFilterState, type RingFilter } from './ringFilter';
import { RingRow, SequenceRow } from './RingRow';
import { NETWORK_REQUIREMENTS_TEXT } from './ringText';
import { useRingEntries, type RingEntry } from './useRingEntries';

/** From this width, the search field and the dials lie beside the list. */
const MIN_WIDE_LAYOUT_WIDTH = 640;
const SIDE_COLUMN_WIDTH = 340;
/** About two rows. FlashList's default would more than double the rows that a window mounts. */
const DRAW_DISTANCE_DP = 100;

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
  const { contentSize } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const [filter, setFilter] = useToolState(ringFilterState);
  const { query } = filter;
  const entries = useRingEntries(filter, !isCompact);

  // A window has room for the search field or the dials, not for both.
  const showsDialsOnly = isCompact && filter.isDialling;
  const isWide = !isCompact && contentSize.width >= MIN_WIDE_LAYOUT_WIDTH;
  const dials = <Dials width={isWide ? SIDE_COLUMN_WIDTH : contentSize.width} />;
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

  const clearDialsButton = isDialled && (
    <Button
      variant="text"
      label="Clear dials"
      onPress={() => setFilter({ dials: EMPTY_DIAL_SELECTION })}
      style={styles.clearButton}
    />
  );
  const hasDialsInList = !isCompact && !isWide && query === '';
  const list = (
    <ListBody
      scrollResetKey={query + filter.dials.join()}
      drawDistance={DRAW_DISTANCE_DP}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderEntry}
      ListHeaderComponent={hasDialsInList ? <View style={styles.listDials}>{dials}</View> : null}
      ListEmptyComponent={<NoRings filter={filter} />}
      ListFooterComponent={
        <>
          {clearDialsButton}
          {!isFiltering(filter) && (
            <Text variant="small" color="textMuted" style={styles.footnote}>
              {NETWORK_REQUIREMENTS_TEXT}
            </Text>
          )}
        </>
      }
    />
  );

  // A list that holds the dials stays mounted, so that a screen reader keeps its focus on them.
  const body =
    entries.length > 0 || hasDialsInList ? (
      list
    ) : (
      <ScrollBody>
        <NoRings filter={filter} />
        {clearDialsButton}
      </ScrollBody>
    );

  if (!isWide) return <Screen header={showsDialsOnly ? dials : searchRow}>{body}</Screen>;
  return (
    <Screen>
      <View style={styles.columns}>
        <View style={styles.sideColumn}>
          <ScrollBody>
            {searchRow}
            {dials}
          </ScrollBody>
        </View>
        <Fill>{body}</Fill>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  heading: { paddingHorizontal: gutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  listDials: { paddingHorizontal: gutter },
  clearButton: { alignSelf: 'center' },
  footnote: { padding: gutter },
}));

import searchIcon from '@iconify-icons/lucide/search-x';
import filterIcon from '@iconify-icons/lucide/sliders-horizontal';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { createQuestSearch, questsContent, type Quest } from '../../features/quests/quests';
import { useSetQuestState } from '../../features/quests/useSetQuestState';
import { useGameAccount } from '../../features/requirements/useGameAccount';
import { MAX_QUERY_LENGTH } from '../../features/search/normalizeSearchText';
import { useToolState } from '../../features/storage/toolState';
import { isIronmanMode } from '../../game/gameModes';
import { useRuntime, useSingleton } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { ContinueList } from './ContinueList';
import { QuestFilterBar } from './QuestFilterBar';
import {
  filterQuests,
  hasQuestFilters,
  isQuestDoable,
  NO_QUEST_FILTERS,
  sortQuests,
} from './questList';
import { QuestRow } from './QuestRow';
import { questsToolState } from './questsToolState';
import { QuestTotals } from './QuestTotals';

export function QuestListScreen(): ReactNode {
  const runtime = useRuntime();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const [{ query, filters, sort: chosenSort, areFiltersOpen }, setState] =
    useToolState(questsToolState);
  const { records: allQuests } = useSingleton(questsContent);
  const account = useGameAccount();
  const setQuestState = useSetQuestState();
  const sort = chosenSort ?? (isIronmanMode(account.mode) ? 'ironman' : 'main');
  const isSearching = query.trim() !== '';

  const quests = useMemo(() => {
    const candidates = isSearching
      ? runtime.getSingleton(createQuestSearch)(query)
      : sortQuests(allQuests, sort);
    return filterQuests(candidates, filters, account);
  }, [runtime, allQuests, isSearching, query, sort, filters, account]);

  const listRef = useRef<FlashListRef<Quest>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query, sort, filters]);

  const header = (
    <Row gap={0}>
      <Fill>
        <SearchField
          label="Search quests"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={(text) => setState({ query: text })}
        />
      </Fill>
      {isCompact && (
        <IconButton
          icon={filterIcon}
          label="Filters and quest points"
          aria-expanded={areFiltersOpen}
          color={areFiltersOpen || hasQuestFilters(filters) ? 'accent' : 'textMuted'}
          onPress={() => setState({ areFiltersOpen: !areFiltersOpen })}
        />
      )}
    </Row>
  );
  const areOptionsShown = !isCompact || areFiltersOpen;
  const listHeader = (
    <View style={styles.listHeader}>
      {areOptionsShown && <QuestFilterBar sort={sort} />}
      {!isSearching && <ContinueList questStates={account.questStates} />}
      {!isSearching && areOptionsShown && <QuestTotals account={account} />}
    </View>
  );

  return (
    <Screen header={header}>
      <ListBody
        ref={listRef}
        data={quests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <QuestRow
            quest={item}
            state={account.questStates.get(item.id)}
            isDoable={isQuestDoable(item, account)}
            query={query}
            onChangeState={setQuestState}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            icon={searchIcon}
            title="No matching quests"
            message={
              filters.isDoableOnly
                ? '“Can do now” uses your levels and the quests you ticked.'
                : undefined
            }
            action={{
              label: 'Show all quests',
              onPress: () => setState({ query: '', filters: NO_QUEST_FILTERS }),
            }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  listHeader: {
    paddingHorizontal: gutter,
    paddingVertical: isCompact ? 2 : 0,
    gap: isCompact ? SPACING.xs : SPACING.sm,
  },
}));

import searchIcon from '@iconify-icons/lucide/search-x';
import filterIcon from '@iconify-icons/lucide/sliders-horizontal';
import { useMemo, type ReactNode } from 'react';
import { createQuestSearch, questsContent } from '../../features/quests/quests';
import { useSetQuestState } from '../../features/quests/useSetQuestState';
import { useGameAccount } from '../../features/requirements/useGameAccount';
import { MAX_QUERY_LENGTH } from '../../features/search/normalizeSearchText';
import { useToolState } from '../../features/storage/toolState';
import { isIronmanMode } from '../../game/gameModes';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useSingleton } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Divider, Fill, Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import {
  filterQuests,
  hasQuestFilters,
  isQuestDoable,
  NO_QUEST_FILTERS,
  sortQuests,
} from './questList';
import { QuestListHeader } from './QuestListHeader';
import { QuestRow } from './QuestRow';
import { questSearchState, questsToolState } from './questsToolState';

export function QuestListScreen(): ReactNode {
  const isTallScreen = useIsTallScreen();
  const searchQuests = useSingleton(createQuestSearch);
  const [{ query }, setSearchState] = useToolState(questSearchState);
  const [{ filters, sort: chosenSort, areFiltersOpen }, setState] = useToolState(questsToolState);
  const { records: allQuests } = useSingleton(questsContent);
  const account = useGameAccount();
  const setQuestState = useSetQuestState();
  const sort = chosenSort ?? (isIronmanMode(account.mode) ? 'ironman' : 'main');
  const isSearching = query.trim() !== '';

  const quests = useMemo(() => {
    const candidates = isSearching ? searchQuests(query) : sortQuests(allQuests, sort);
    return filterQuests(candidates, filters, account);
  }, [searchQuests, allQuests, isSearching, query, sort, filters, account]);

  function showAllQuests(): void {
    setSearchState({ query: '' });
    setState({ filters: NO_QUEST_FILTERS });
  }

  const header = (
    <Row gap={0}>
      <Fill>
        <SearchField
          label="Search quests"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onFocus={() => void searchQuests.warmUp()}
          onChangeText={(text) => setSearchState({ query: text })}
        />
      </Fill>
      {!isTallScreen && (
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
  const listHeader = (
    <QuestListHeader
      account={account}
      sort={sort}
      isSearching={isSearching}
      areOptionsShown={isTallScreen || areFiltersOpen}
    />
  );

  return (
    <Screen header={header}>
      <ListBody
        scrollResetKey={JSON.stringify([query, sort, filters])}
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
        ItemSeparatorComponent={Divider}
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
              onPress: showAllQuests,
            }}
          />
        }
      />
    </Screen>
  );
}

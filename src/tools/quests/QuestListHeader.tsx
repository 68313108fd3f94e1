import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Account } from '../../game/evaluateRequirement';
import { createStylesHook, SPACING } from '../../ui/theme';
import { ContinueList } from './ContinueList';
import { QuestFilterBar } from './QuestFilterBar';
import type { QuestSort } from './questList';
import { QuestTotals } from './QuestTotals';

interface QuestListHeaderProps {
  account: Account;
  sort: QuestSort;
  isSearching: boolean;
  /** Whether the filters and the totals show. */
  areOptionsShown: boolean;
}

export const QuestListHeader = memo(function QuestListHeader(
  props: QuestListHeaderProps,
): ReactNode {
  const { account, sort, isSearching, areOptionsShown } = props;
  return (
    <View style={useStyles().header}>
      {areOptionsShown && <QuestFilterBar sort={sort} />}
      {!isSearching && <ContinueList questStates={account.questStates} />}
      {!isSearching && areOptionsShown && <QuestTotals account={account} />}
    </View>
  );
});

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  header: {
    paddingHorizontal: gutter,
    paddingTop: isCompact ? SPACING.xs : 0,
    paddingBottom: isCompact ? 2 : SPACING.xs,
    gap: isCompact ? SPACING.xs : SPACING.sm,
  },
}));

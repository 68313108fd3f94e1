import checkIcon from '@iconify-icons/lucide/check';
import filterIcon from '@iconify-icons/lucide/sliders-horizontal';
import type { ReactNode } from 'react';
import { MAX_QUERY_LENGTH } from '../../features/search/normalizeSearchText';
import { useToolState } from '../../features/storage/toolState';
import { getSkillName, type SkillId } from '../../game/skills';
import { useToolHost } from '../../host/ToolHost';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { SearchField } from '../../ui/SearchField';
import { useTheme } from '../../ui/theme';
import { SkillTabs } from './SkillTabs';
import { actionQueriesState, skillsToolState } from './skillsToolState';

const ONE_ROW_MIN_WIDTH = 600;

/** The tabs and the search field. A window shows one of them at a time. */
export function ActionsHeader({ skillId }: { skillId: SkillId }): ReactNode {
  const { isCompact, gutter } = useTheme();
  const { contentSize } = useToolHost();
  const [state, setState] = useToolState(skillsToolState);
  const [queries, setQueries] = useToolState(actionQueriesState);
  const { activeBonusIds, isFreeOnly, isAvailableOnly, areOptionsOpen } = state;
  const query = queries[skillId] ?? '';
  const searchField = (
    <SearchField
      label={`Search ${getSkillName(skillId)}`}
      value={query}
      maxLength={MAX_QUERY_LENGTH}
      onChangeText={(text) => setQueries({ [skillId]: text })}
    />
  );

  if (isCompact) {
    const hasActiveOptions =
      isFreeOnly || isAvailableOnly || query !== '' || Boolean(activeBonusIds[skillId]?.length);
    return (
      <Row gap={0}>
        <Fill>{areOptionsOpen ? searchField : <SkillTabs />}</Fill>
        <IconButton
          icon={areOptionsOpen ? checkIcon : filterIcon}
          label="Search, filters and bonuses"
          aria-expanded={areOptionsOpen}
          color={areOptionsOpen || hasActiveOptions ? 'accent' : 'textMuted'}
          onPress={() => setState({ areOptionsOpen: !areOptionsOpen })}
        />
      </Row>
    );
  }
  if (contentSize.width >= ONE_ROW_MIN_WIDTH) {
    // Each half has the edges of the pane below it, which has a gutter on both sides.
    return (
      <Row gap={2 * gutter}>
        <Fill>
          <SkillTabs />
        </Fill>
        <Fill>{searchField}</Fill>
      </Row>
    );
  }
  return (
    <>
      <SkillTabs />
      {searchField}
    </>
  );
}

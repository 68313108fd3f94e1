import { useCallback, useRef, type ReactNode } from 'react';
import { cluesContent } from '../../../features/clues/cluesContent';
import { useClueSearch } from '../../../features/clues/useClueSearch';
import { useContent } from '../../../features/content/content';
import { MAX_QUERY_LENGTH } from '../../../features/search/normalizeSearchText';
import { useDocument } from '../../../features/storage/storageHooks';
import { useToolState } from '../../../features/storage/toolState';
import type { Clue } from '../../../game/clue';
import { useToolHost } from '../../../host/ToolHost';
import { useHasStackedLayout } from '../../../ui/adaptiveLayout';
import { Fill, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import type { TextInputHandle } from '../../../ui/TextField';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { clueTierDocument } from '../clueDocuments';
import { filterClues } from '../clueFilters';
import { clueSearchState } from '../clueToolState';
import { TierPicker } from '../TierPicker';
import { useClueNavigation } from '../useClueNavigation';
import { ClueResults } from './ClueResults';
import { ClueStart } from './ClueStart';
import { CoordinateKeypad } from './CoordinateKeypad';
import { TypePicker } from './TypePicker';

export function ClueSearchScreen(): ReactNode {
  const { isCompact, gap } = useTheme();
  const hasStackedLayout = useHasStackedLayout();
  const { contentSize } = useToolHost();
  const styles = useStyles();
  const { openClue } = useClueNavigation();
  const [{ query, type }, setSearch] = useToolState(clueSearchState);
  const [{ tier }] = useDocument(clueTierDocument);
  const allClues = useContent(cluesContent).records;
  const matches = useClueSearch(query);
  const fieldRef = useRef<TextInputHandle>(null);

  const hasQuery = query.trim() !== '';
  const isAtStart = !hasQuery && type === 'all';
  const listed = hasQuery ? matches : { clues: allClues, isApproximate: false };
  const results = listed && filterClues(listed.clues, type, tier, listed.isApproximate);
  const hasKeypad = isCompact && (type === 'all' || type === 'coordinate') && /^\d*$/.test(query);

  const selectClue = useCallback(
    (clue: Clue) => {
      fieldRef.current?.blur();
      openClue(clue);
    },
    [openClue],
  );

  function selectFirstResult(): void {
    const firstClue = results?.clues[0];
    if (hasQuery && firstClue) selectClue(firstClue);
  }

  const field = (
    <SearchField
      ref={fieldRef}
      label="Search clues"
      placeholder={
        isCompact || hasStackedLayout ? 'Words or initials' : 'Words, initials or coordinates'
      }
      value={query}
      onChangeText={(text) => setSearch({ query: text.slice(0, MAX_QUERY_LENGTH) })}
      onSubmitEditing={selectFirstResult}
    />
  );
  const isLandscape = contentSize.width > contentSize.height;
  const header =
    isCompact || isLandscape ? (
      <Row gap={gap}>
        <Fill>{field}</Fill>
        <TierPicker />
        {!isCompact && <TypePicker />}
      </Row>
    ) : (
      <>
        {field}
        <Row style={styles.filters}>
          <TierPicker />
          <TypePicker />
        </Row>
      </>
    );

  return (
    <Screen header={header}>
      <Row gap={0} style={styles.body}>
        {hasKeypad && (
          <CoordinateKeypad digits={query} onChange={(digits) => setSearch({ query: digits })} />
        )}
        <Fill>
          {isAtStart ? (
            <ClueStart onSelect={selectClue} />
          ) : (
            <ClueResults results={results} isNarrow={hasKeypad} onSelect={selectClue} />
          )}
        </Fill>
      </Row>
    </Screen>
  );
}

const useStyles = createStylesHook(() => ({
  body: { flex: 1, alignItems: 'stretch' },
  filters: { flexWrap: 'wrap' },
}));

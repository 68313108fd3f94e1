import { useCallback, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemIcon } from '../features/icons/ItemIcon';
import { SkillIcon } from '../features/icons/SkillIcon';
import type { ToolRoute } from '../host/toolRoutes';
import { useRuntime } from '../services/runtime';
import { ToolIcon } from '../tools/ToolIcon';
import { getTool } from '../tools/toolRegistry';
import { useHasStackedLayout } from '../ui/adaptiveLayout';
import { HighlightedText } from '../ui/HighlightedText';
import { ListRow } from '../ui/ListRow';
import { ListBody } from '../ui/ListBody';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { addRecentResult } from './recentResults';
import type { SearchResult } from './SearchResult';
import { useSearchResults } from './useSearchResults';

function ResultIcon({ result: { icon, route } }: { result: SearchResult }): ReactNode {
  const { plateSize } = useTheme();
  if (icon && 'itemId' in icon) return <ItemIcon itemId={icon.itemId} />;
  if (icon) return <SkillIcon skillId={icon.skillId} />;
  return (
    <View style={[styles.toolIcon, { width: plateSize }]}>
      <ToolIcon tool={getTool(route.toolId)} size={plateSize * 0.7} />
    </View>
  );
}

function ResultAnswer({ text, note }: NonNullable<SearchResult['answer']>): ReactNode {
  return (
    <View style={styles.answer}>
      <Text variant="strong" color="accent">
        {text}
      </Text>
      {note ? (
        <Text variant="small" color="textMuted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export interface SearchResultListProps {
  text: string;
  onOpenRoute: (route: ToolRoute) => void;
}

export function SearchResultList({ text, onOpenRoute }: SearchResultListProps): ReactNode {
  const runtime = useRuntime();
  const hasStackedLayout = useHasStackedLayout();
  // The field updates first; the search runs in a later render that typing can interrupt.
  const query = useDeferredValue(text);
  const results = useSearchResults(query);

  const renderResult = useCallback(
    ({ item: result }: { item: SearchResult }) => (
      <ListRow
        title={
          <HighlightedText
            text={result.title}
            query={result.route.toolId === 'calculator' ? '' : query}
          />
        }
        subtitle={result.subtitle}
        lineCount={(result.route.toolId === 'clues' ? 2 : 1) * (hasStackedLayout ? 3 : 1)}
        leading={<ResultIcon result={result} />}
        trailing={result.answer && <ResultAnswer {...result.answer} />}
        onPress={() => {
          if (!result.isTransient) addRecentResult(runtime, result);
          onOpenRoute(result.route);
        }}
      />
    ),
    [runtime, query, hasStackedLayout, onOpenRoute],
  );
  return <ListBody scrollResetKey={query} data={results} renderItem={renderResult} />;
}

const styles = StyleSheet.create({
  toolIcon: { alignItems: 'center' },
  answer: { alignItems: 'flex-end' },
});

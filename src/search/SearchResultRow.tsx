import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemIcon } from '../features/icons/ItemIcon';
import { SkillIcon } from '../features/icons/SkillIcon';
import type { ToolId, ToolRoute } from '../host/toolRoutes';
import { useRuntime } from '../services/runtime';
import { ToolIcon } from '../tools/ToolIcon';
import { getTool } from '../tools/toolRegistry';
import { useHasStackedLayout } from '../ui/adaptiveLayout';
import type { ColorName } from '../ui/colors';
import { HighlightedText } from '../ui/HighlightedText';
import { IconPlate } from '../ui/IconPlate';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { addRecentResult } from './recentResults';
import type { SearchResult } from './SearchResult';

/** The titles of these tools' results repeat or evaluate the query, so they have no match to mark. */
const ECHOING_TOOL_IDS: ToolId[] = ['calculator', 'hiscores', 'wiki'];

/** A clue's solution, a price's stale mark and a sum's result must not be cut off. */
const TWO_LINE_TOOL_IDS: ToolId[] = ['clues', 'prices', 'calculator'];

const STACKED_LINE_COUNT = 6;

function ResultIcon({ result: { icon, route } }: { result: SearchResult }): ReactNode {
  const { plateSize } = useTheme();
  if (icon && 'itemId' in icon) return <ItemIcon itemId={icon.itemId} />;
  if (icon) return <SkillIcon skillId={icon.skillId} />;
  return (
    <IconPlate>
      <ToolIcon tool={getTool(route.toolId)} size={plateSize * 0.65} />
    </IconPlate>
  );
}

function ResultTitle({
  result: { title, isTitleFigure, route },
}: {
  result: SearchResult;
}): ReactNode {
  const hasStackedLayout = useHasStackedLayout();
  if (isTitleFigure) {
    return (
      <Text variant={hasStackedLayout ? 'strong' : 'figure'} color="accent">
        {title}
      </Text>
    );
  }
  return ECHOING_TOOL_IDS.includes(route.toolId) ? title : <HighlightedText text={title} />;
}

type Answer = NonNullable<SearchResult['answer']>;

/** A stale answer gives its accent colour to the note that says so. */
function getAnswerColors(isStale = false): { textColor: ColorName; noteColor: ColorName } {
  return isStale
    ? { textColor: 'text', noteColor: 'accent' }
    : { textColor: 'accent', noteColor: 'textMuted' };
}

function ResultAnswer({ label, text, note, isStale }: Answer): ReactNode {
  const { textColor, noteColor } = getAnswerColors(isStale);
  return (
    <View style={styles.answer}>
      <Text variant="strong" color={textColor}>
        {label ? <Text variant="small" color="textMuted">{`${label} `}</Text> : null}
        {text}
      </Text>
      {note ? (
        <Text variant="small" color={noteColor}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** The answer as the first lines of the subtitle, for large text. */
function InlineAnswer({ label, text, note, isStale }: Answer): ReactNode {
  const { textColor, noteColor } = getAnswerColors(isStale);
  return (
    <>
      {label ? `${label} ` : null}
      <Text variant="smallStrong" color={textColor}>{`${text}\n`}</Text>
      {note ? <Text variant="small" color={noteColor}>{`${note}\n`}</Text> : null}
    </>
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  onOpenRoute: (route: ToolRoute) => void;
}

/** Each query creates new result objects, so they are compared by value. */
function arePropsEqual(previous: SearchResultRowProps, next: SearchResultRowProps): boolean {
  return (
    previous.onOpenRoute === next.onOpenRoute &&
    JSON.stringify(previous.result) === JSON.stringify(next.result)
  );
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  onOpenRoute,
}: SearchResultRowProps): ReactNode {
  const runtime = useRuntime();
  const hasStackedLayout = useHasStackedLayout();
  const { subtitle, answer, route, isTransient } = result;
  const lineCount = TWO_LINE_TOOL_IDS.includes(route.toolId) ? 2 : 1;
  return (
    <ListRow
      title={<ResultTitle result={result} />}
      subtitle={
        answer && hasStackedLayout ? (
          <>
            <InlineAnswer {...answer} />
            {subtitle}
          </>
        ) : (
          subtitle
        )
      }
      lineCount={hasStackedLayout ? STACKED_LINE_COUNT : lineCount}
      leading={<ResultIcon result={result} />}
      trailing={answer && !hasStackedLayout && <ResultAnswer {...answer} />}
      onPress={() => {
        if (!isTransient) addRecentResult(runtime, result);
        onOpenRoute(route);
      }}
    />
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  answer: { alignItems: 'flex-end' },
});

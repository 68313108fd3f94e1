import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from './theme';

const MAX_HIGHLIGHTED_TERM_COUNT = 12;

/** Inline content for a `Text` or a `ListRow` title: colours each word prefix that `query` names. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const { colors } = useTheme();
  if (query === '') return text;
  const terms = query.toLowerCase().split(/[^a-z0-9']+/, MAX_HIGHLIGHTED_TERM_COUNT);
  return text.split(/([^A-Za-z0-9']+)/).map((word, index) => {
    const lowerCaseWord = word.toLowerCase();
    const matchLength = Math.max(
      ...terms.map((term) => (lowerCaseWord.startsWith(term) ? term.length : 0)),
    );
    if (matchLength === 0) return word;
    return (
      <NativeText key={index}>
        <NativeText style={{ color: colors.accent }}>{word.slice(0, matchLength)}</NativeText>
        {word.slice(matchLength)}
      </NativeText>
    );
  });
}

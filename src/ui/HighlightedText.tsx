import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { createStylesHook } from './theme';

const MAX_HIGHLIGHTED_TERM_COUNT = 12;

/** The query of a result list. A change renders each `HighlightedText`, but not its memoised row. */
export const HighlightQueryContext = createContext('');

/**
 * Splits `text` around the word prefixes that `query` names, or around the whole phrase where `text`
 * has it. The odd indexes hold the matches.
 */
function splitAtMatches(text: string, query: string): string[] {
  const terms = query
    .toLowerCase()
    .split(/[^a-z0-9']+/, MAX_HIGHLIGHTED_TERM_COUNT)
    .filter((term) => term !== '');
  if (terms.length === 0) return [text];
  const splitAt = (pattern: string): string[] =>
    text.split(new RegExp(`(?<![a-z0-9'])(${pattern})`, 'i'));
  const phraseParts = splitAt(terms.join(' '));
  if (phraseParts.length > 1 || terms.length === 1) return phraseParts;
  return splitAt(terms.sort((first, second) => second.length - first.length).join('|'));
}

interface HighlightedTextProps {
  text: string;
  /** Defaults to the value of `HighlightQueryContext`. */
  query?: string;
}

/** Inline content for a `Text` or a `ListRow` title: colours each word prefix that `query` names. */
export function HighlightedText({ text, query }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  const listQuery = useContext(HighlightQueryContext);
  const parts = splitAtMatches(text, query ?? listQuery);
  if (parts.length === 1) return text;
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.match}>
        {part}
      </NativeText>
    ),
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: { color: colors.accent, fontFamily: FONT_FAMILIES.semibold },
}));

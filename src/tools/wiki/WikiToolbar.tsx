import historyIcon from '@iconify-icons/lucide/history';
import { useEffect, useRef, type ReactNode } from 'react';
import { getWikiSearchUrl } from '../../game/wikiUrls';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { SearchField } from '../../ui/SearchField';
import type { TextInputHandle } from '../../ui/TextField';
import { createStylesHook, SPACING } from '../../ui/theme';
import { BookmarkButton } from './BookmarkButton';

/** The wiki's own limit on the length of a title. */
const MAX_QUERY_LENGTH = 255;

interface WikiToolbarProps {
  /** Null while the page is shown. */
  query: string | null;
  pageTitle: string | null;
  onChangeQuery: (query: string | null) => void;
  onOpen: (url: string) => void;
}

export function WikiToolbar({
  query,
  pageTitle,
  onChangeQuery,
  onOpen,
}: WikiToolbarProps): ReactNode {
  const inputRef = useRef<TextInputHandle>(null);
  const isSearching = query !== null;
  const text = query ?? '';
  useEffect(() => {
    if (!isSearching) inputRef.current?.blur();
  }, [isSearching]);

  const hasStackedLayout = useHasStackedLayout();
  return (
    <Row gap={0} style={useStyles().toolbar}>
      <Fill>
        <SearchField
          ref={inputRef}
          label="Search the wiki"
          placeholder={hasStackedLayout ? 'Search' : 'Search the wiki'}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onFocus={() => onChangeQuery(text)}
          onChangeText={onChangeQuery}
          onSubmitEditing={() => text.trim() !== '' && onOpen(getWikiSearchUrl(text.trim()))}
        />
      </Fill>
      {isSearching ? (
        <Button variant="text" label="Cancel" onPress={() => onChangeQuery(null)} />
      ) : (
        <>
          {pageTitle !== null && <BookmarkButton title={pageTitle} />}
          <IconButton
            icon={historyIcon}
            label="Bookmarks and recent pages"
            onPress={() => onChangeQuery('')}
          />
        </>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  toolbar: {
    paddingLeft: gutter,
    paddingRight: isCompact ? 0 : SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: isCompact ? SPACING.xs : SPACING.sm,
  },
}));

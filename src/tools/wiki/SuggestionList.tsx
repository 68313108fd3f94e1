import pageIcon from '@iconify-icons/lucide/file-text';
import searchIcon from '@iconify-icons/lucide/search';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeServiceError } from '../../features/query/describeServiceError';
import { getWikiSearchUrl } from '../../game/wikiUrls';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListBody } from '../../ui/ListBody';
import { PageRow } from './PageRow';
import { useWikiSuggestions } from './useWikiSuggestions';

interface SuggestionListProps {
  /** Trimmed and not empty. */
  query: string;
  onOpen: (url: string) => void;
}

function describeStatus(suggestions: UseQueryResult<string[]>): string | undefined {
  if (suggestions.isPaused) return 'Offline – no suggestions';
  if (suggestions.isError) return `No suggestions. ${describeServiceError(suggestions.error)}`;
  return suggestions.data?.length === 0 ? 'No page title starts with this' : undefined;
}

export function SuggestionList({ query, onOpen }: SuggestionListProps): ReactNode {
  const suggestions = useWikiSuggestions(query);
  return (
    <ListBody
      data={suggestions.isPaused ? [] : suggestions.data}
      keyExtractor={(title) => title}
      renderItem={({ item }) => (
        <PageRow title={item} icon={pageIcon} query={query} onOpen={onOpen} />
      )}
      ListFooterComponent={
        <ListRow
          title={`Search all pages for “${query}”`}
          subtitle={describeStatus(suggestions)}
          leading={<Icon icon={searchIcon} size={18} color="accent" />}
          onPress={() => onOpen(getWikiSearchUrl(query))}
        />
      }
    />
  );
}

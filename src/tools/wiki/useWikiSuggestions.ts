import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';

const DEBOUNCE_DELAY_MS = 250;
const SUGGESTIONS_STALE_TIME_MS = 60 * 60_000;

/** Requests suggestions when typing pauses, and keeps the previous ones until they arrive. */
export function useWikiSuggestions(text: string): UseQueryResult<string[]> {
  const { wikiApi } = useServices();
  const { isVisible } = useToolHost();
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ['wiki-suggestions', query],
    queryFn: () => wikiApi.getSuggestions(query),
    enabled: isVisible,
    staleTime: SUGGESTIONS_STALE_TIME_MS,
    placeholderData: keepPreviousData,
  });
}

import { array, mixed, object, string } from 'yup';
import { defineDocument, readDocument, updateDocument } from '../features/storage/document';
import type { ToolRoute } from '../host/toolRoutes';
import type { Runtime } from '../services/runtime';
import { isToolId } from '../tools/toolRegistry';
import type { SearchResult } from './SearchResult';

const MAX_RECENT_RESULT_COUNT = 8;

type RecentResult = Pick<SearchResult, 'title' | 'route'>;

function isToolRoute(value: unknown): value is ToolRoute {
  const { toolId, params = {} } = (value ?? {}) as { toolId?: unknown; params?: object | null };
  return (
    isToolId(toolId) &&
    params !== null &&
    Object.values(params).every((param) => typeof param === 'string')
  );
}

/** Newest first. */
export const recentResultsDocument = defineDocument<{ results: RecentResult[] }>({
  name: 'recent-search-results',
  version: 1,
  schema: object({
    results: array(
      object({ title: string().required(), route: mixed<ToolRoute>(isToolRoute).required() }),
    ).required(),
  }).required(),
  defaultValue: { results: [] },
});

export function addRecentResult(runtime: Runtime, { title, route }: RecentResult): void {
  const otherResults = readDocument(runtime, recentResultsDocument).results.filter(
    (result) => JSON.stringify(result.route) !== JSON.stringify(route),
  );
  updateDocument(runtime, recentResultsDocument, {
    results: [{ title, route }, ...otherResults].slice(0, MAX_RECENT_RESULT_COUNT),
  });
}

import { useCallback, useMemo } from 'react';
import { boolean } from 'yup';
import { defineCollection } from '../../features/storage/collection';
import { putRecentRecord } from '../../features/storage/recentRecords';
import { useCollection, useRecords } from '../../features/storage/storageHooks';

/** The feed has 15 articles, so older marks can no longer apply. */
const MAX_READ_MARK_COUNT = 100;

/** Keyed by the article's URL. */
export const readArticlesCollection = defineCollection<boolean>({
  name: 'read-articles',
  version: 1,
  schema: boolean().required(),
});

export function useReadArticles(): { readUrls: Set<string>; markAsRead: (url: string) => void } {
  const collection = useCollection(readArticlesCollection);
  const records = useRecords(readArticlesCollection);
  return {
    readUrls: useMemo(() => new Set(records.map(({ id }) => id)), [records]),
    markAsRead: useCallback(
      (url) => putRecentRecord(collection, url, true, MAX_READ_MARK_COUNT),
      [collection],
    ),
  };
}

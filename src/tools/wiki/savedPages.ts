import { string } from 'yup';
import { defineCollection } from '../../features/storage/collection';

export const MAX_RECENT_PAGE_COUNT = 20;

/** In both collections, a record's id and its value are the page's title. */
export const wikiBookmarksCollection = defineCollection<string>({
  name: 'wiki-bookmarks',
  version: 1,
  schema: string().required(),
});

export const recentWikiPagesCollection = defineCollection<string>({
  name: 'wiki-recent-pages',
  version: 1,
  schema: string().required(),
});

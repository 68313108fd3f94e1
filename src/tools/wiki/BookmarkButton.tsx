import bookmarkIcon from '@iconify-icons/lucide/bookmark';
import type { ReactNode } from 'react';
import { useCollection, useRecord } from '../../features/storage/storageHooks';
import { IconButton } from '../../ui/IconButton';
import { wikiBookmarksCollection } from './savedPages';

export function BookmarkButton({ title }: { title: string }): ReactNode {
  const bookmarks = useCollection(wikiBookmarksCollection);
  const isBookmarked = useRecord(wikiBookmarksCollection, title) !== undefined;
  return (
    <IconButton
      icon={bookmarkIcon}
      label={isBookmarked ? `Remove the bookmark of ${title}` : `Bookmark ${title}`}
      isActive={isBookmarked}
      onPress={() => (isBookmarked ? bookmarks.remove(title) : bookmarks.put(title, title))}
    />
  );
}

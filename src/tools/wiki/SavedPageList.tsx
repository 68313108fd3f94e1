import archiveResearchIcon from '@iconify-icons/game-icons/archive-research';
import pageIcon from '@iconify-icons/lucide/file-text';
import historyIcon from '@iconify-icons/lucide/history';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getValuesNewestFirst } from '../../features/storage/recentRecords';
import { useCollection, useRecords } from '../../features/storage/storageHooks';
import { useToolHost, type IconData } from '../../host/ToolHost';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SectionHeading } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { ScrollBody } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { PageRow } from './PageRow';
import { recentWikiPagesCollection, wikiBookmarksCollection } from './savedPages';

/** An entry without an icon is a section heading. */
interface Entry {
  title: string;
  icon?: IconData;
}

function createSection(heading: string, titles: string[], icon: IconData): Entry[] {
  if (titles.length === 0) return [];
  return [{ title: heading }, ...titles.map((title) => ({ title, icon }))];
}

function ClearRecentPagesButton(): ReactNode {
  const { requestConfirmation } = useToolHost();
  const recentPages = useCollection(recentWikiPagesCollection);

  async function clearRecentPages(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear recent pages?',
      message: 'Your bookmarks stay.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) recentPages.getRecords().forEach(({ id }) => recentPages.remove(id));
  }
  return (
    <Button variant="text" label="Clear recent pages" onPress={() => void clearRecentPages()} />
  );
}

/** Bookmarks, then the recent pages that are not bookmarked. */
export function SavedPageList({ onOpen }: { onOpen: (url: string) => void }): ReactNode {
  const { gutter, gap } = useTheme();
  const bookmarks = getValuesNewestFirst(useRecords(wikiBookmarksCollection));
  const recentTitles = getValuesNewestFirst(useRecords(recentWikiPagesCollection)).filter(
    (title) => !bookmarks.includes(title),
  );
  const entries = [
    ...createSection('Bookmarks', bookmarks, pageIcon),
    ...createSection('Recent', recentTitles, historyIcon),
  ];

  if (entries.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={archiveResearchIcon}
          title="Find any page"
          message="Type an item, a boss or a quest. Pages that you read or bookmark appear here."
        />
      </ScrollBody>
    );
  }
  return (
    <ListBody
      data={entries}
      keyExtractor={({ title, icon }) => `${icon ? 'page' : 'heading'}:${title}`}
      getItemType={({ icon }) => (icon ? 'page' : 'heading')}
      renderItem={({ item: { title, icon } }) =>
        icon ? (
          <PageRow title={title} icon={icon} onOpen={onOpen} />
        ) : (
          <View style={{ paddingHorizontal: gutter, paddingTop: gap }}>
            <SectionHeading title={title} />
          </View>
        )
      }
      ListFooterComponent={recentTitles.length > 0 ? <ClearRecentPagesButton /> : null}
    />
  );
}

import type { ReactNode } from 'react';
import { getWikiArticleUrl } from '../../game/wikiUrls';
import type { IconData } from '../../host/ToolHost';
import { HighlightedText } from '../../ui/HighlightedText';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { BookmarkButton } from './BookmarkButton';

interface PageRowProps {
  title: string;
  icon: IconData;
  query?: string;
  onOpen: (url: string) => void;
}

export function PageRow({ title, icon, query = '', onOpen }: PageRowProps): ReactNode {
  return (
    <ListRow
      aria-label={title}
      title={<HighlightedText text={title} query={query} />}
      leading={<Icon icon={icon} size={18} />}
      accessory={<BookmarkButton title={title} />}
      onPress={() => onOpen(getWikiArticleUrl(title))}
    />
  );
}

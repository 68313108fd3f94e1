import bookIcon from '@iconify-icons/lucide/book-open';
import type { ReactNode } from 'react';
import { getWikiArticleUrl } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import { Button } from '../../ui/Button';

export function WikiButton({ articleTitle }: { articleTitle: string }): ReactNode {
  const { openUrl } = useToolHost();
  return (
    <Button
      variant="secondary"
      icon={bookIcon}
      label="Read on the wiki"
      onPress={() => openUrl(getWikiArticleUrl(articleTitle))}
    />
  );
}

import globeIcon from '@iconify-icons/lucide/globe';
import unlinkIcon from '@iconify-icons/lucide/unlink';
import type { ReactNode } from 'react';
import { WIKI_ORIGIN } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScrollBody } from '../../ui/Screen';
import { getUrlDecision } from './urlPolicy';
import { useOpenExternalUrl } from './useOpenExternalUrl';
import { useVisitId } from './useVisitId';
import { WikiBrowser } from './WikiBrowser';

/** A route can come from a deep link, so it opens another site only on request. */
function ExternalPageNotice({ url }: { url: URL }): ReactNode {
  const openExternalUrl = useOpenExternalUrl();
  return (
    <EmptyState
      icon={globeIcon}
      title="This page is on another site"
      message={url.hostname}
      action={{ label: 'Open in browser', onPress: () => openExternalUrl(url.href) }}
    />
  );
}

function BlockedLinkNotice(): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  return (
    <EmptyState
      icon={unlinkIcon}
      title="This link can’t be opened"
      message="It isn’t a secure web address."
      action={{ label: 'Go to the wiki', onPress: navigateToToolRoot }}
    />
  );
}

function WikiVisit({ params }: ToolProps<'wiki'>): ReactNode {
  const visitId = useVisitId(params);
  if (visitId === null) return null;
  return <WikiBrowser visitId={visitId} startUrl={new URL(params.url ?? WIKI_ORIGIN).href} />;
}

export function WikiTool({ params }: ToolProps<'wiki'>): ReactNode {
  const { url } = params;
  if (url === undefined) return <WikiVisit params={params} />;
  const decision = getUrlDecision(url);
  if (decision === 'embed') return <WikiVisit key={url} params={params} />;
  return (
    <Screen>
      <ScrollBody>
        {decision === 'external' ? (
          <ExternalPageNotice url={new URL(url)} />
        ) : (
          <BlockedLinkNotice />
        )}
      </ScrollBody>
    </Screen>
  );
}

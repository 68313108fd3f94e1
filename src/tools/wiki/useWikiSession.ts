import { useStore } from 'zustand';
import { defineToolState } from '../../features/storage/toolState';
import { WIKI_ORIGIN } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import type { ToolParams } from '../../host/toolRoutes';
import { useSingleton } from '../../services/runtime';

/** What one Wiki screen needs to resume after its WebView is destroyed. */
interface WikiSession {
  url: string;
  /** The page before each search. The WebView keeps the history of links itself. */
  earlierUrls: string[];
  /** The search text while the search panel covers the page, otherwise null. */
  query: string | null;
  /** The route parameters of the window screen that last used the session, compared by identity. */
  windowParams?: object;
}

/** By the route's URL, which is empty for the first screen. */
const sessionsState = defineToolState({ sessions: new Map<string, WikiSession>() });

interface WikiSessionHandle {
  session: WikiSession;
  updateSession: (changes: Partial<WikiSession>) => void;
  /** The next screen with this route then starts at the route's URL again. */
  endSession: () => void;
}

/**
 * A session survives a tool switch and a move between the app and a window. A window that navigates
 * to the same URL again has new `params`, and starts at that URL.
 */
export function useWikiSession(params: ToolParams<'wiki'>): WikiSessionHandle {
  const store = useSingleton(sessionsState);
  const windowParams = useToolHost().density === 'compact' ? params : undefined;
  const routeUrl = params.url === undefined ? '' : new URL(params.url).href;
  const storedSession = useStore(store, ({ sessions }) => sessions.get(routeUrl));

  function resumeSession(session: WikiSession | undefined): WikiSession {
    const isOfAnotherVisit =
      routeUrl !== '' &&
      windowParams &&
      session?.windowParams &&
      session.windowParams !== windowParams;
    if (session && !isOfAnotherVisit) return session;
    return { url: routeUrl || `${WIKI_ORIGIN}/`, earlierUrls: [], query: null };
  }

  return {
    session: resumeSession(storedSession),
    updateSession: (changes) =>
      store.setState(({ sessions }) => {
        const session = { ...resumeSession(sessions.get(routeUrl)), ...changes, windowParams };
        return { sessions: new Map(sessions).set(routeUrl, session) };
      }),
    endSession: () =>
      store.setState(({ sessions }) => ({
        sessions: new Map([...sessions].filter(([url]) => url !== routeUrl)),
      })),
  };
}

import { useStore } from 'zustand';
import { defineToolState } from '../../features/storage/toolState';
import { WIKI_ORIGIN } from '../../game/wikiUrls';
import { useSingleton } from '../../services/runtime';

/** What one Wiki screen needs to resume after its WebView is destroyed. */
interface WikiSession {
  url: string;
  /** The page before each search. The WebView keeps the history of links itself. */
  earlierUrls: string[];
  /** The search text while the search panel covers the page, otherwise null. */
  query: string | null;
}

/** By the route's URL, which is empty for the first screen. */
const sessionsState = defineToolState({ sessions: new Map<string, WikiSession>() });

interface WikiSessionHandle {
  session: WikiSession;
  updateSession: (changes: Partial<WikiSession>) => void;
  /** The next screen with this route then starts at the route's URL again. */
  endSession: () => void;
}

export function useWikiSession(routeUrl = ''): WikiSessionHandle {
  const store = useSingleton(sessionsState);
  const initialSession = { url: routeUrl || `${WIKI_ORIGIN}/`, earlierUrls: [], query: null };
  return {
    session: useStore(store, ({ sessions }) => sessions.get(routeUrl)) ?? initialSession,
    updateSession: (changes) =>
      store.setState(({ sessions }) => {
        const session = { ...(sessions.get(routeUrl) ?? initialSession), ...changes };
        return { sessions: new Map(sessions).set(routeUrl, session) };
      }),
    endSession: () =>
      store.setState(({ sessions }) => ({
        sessions: new Map([...sessions].filter(([url]) => url !== routeUrl)),
      })),
  };
}

import { useStore } from 'zustand';
import { defineToolState } from '../../features/storage/toolState';
import type { Density } from '../../host/ToolHost';
import { useSingleton } from '../../services/runtime';

/** What one Wiki screen needs to resume after its WebView is destroyed. */
interface WikiSession {
  url: string;
  /** The page before each search. The WebView keeps the history of links itself. */
  earlierUrls: string[];
  /** The search text while the search panel covers the page, otherwise null. */
  query: string | null;
  /** How often the full screen's and the window's WebView each went to another page. */
  navigationCounts: Record<Density, number>;
}

/** Keyed by visit id. */
const sessionsState = defineToolState({ sessions: new Map<string, WikiSession>() });

/** The session survives a tool switch and a move between the app and a window. */
export function useWikiSession(
  visitId: string,
  startUrl: string,
): [WikiSession, (changes: Partial<WikiSession>) => void] {
  const store = useSingleton(sessionsState);
  const storedSession = useStore(store, ({ sessions }) => sessions.get(visitId));
  const newSession: WikiSession = {
    url: startUrl,
    earlierUrls: [],
    query: null,
    navigationCounts: { regular: 0, compact: 0 },
  };

  function updateSession(changes: Partial<WikiSession>): void {
    store.setState(({ sessions }) => {
      const session = { ...(sessions.get(visitId) ?? newSession), ...changes };
      return { sessions: new Map(sessions).set(visitId, session) };
    });
  }
  return [storedSession ?? newSession, updateSession];
}

import { createStore, useStore, type StoreApi } from 'zustand';
import { sessionSchema, type Session } from '../../services/AccountApi';
import { useSingleton, type Runtime } from '../../services/runtime';
import { hasErrorCode } from './backendErrors';

const SESSION_KEY = 'session';

interface SessionStore {
  store: StoreApi<{ session: Session | null }>;
  /** Resolves when the stored session has been read. */
  loadPromise: Promise<void>;
}

async function readStoredSession({ services }: Runtime): Promise<Session | null> {
  try {
    const text = await services.secureStorage.getItem(SESSION_KEY);
    return text === null ? null : sessionSchema.validateSync(JSON.parse(text), { strict: true });
  } catch {
    // Android can invalidate a keystore key. An unreadable session is the same as none.
    return null;
  }
}

function createSessionStore(runtime: Runtime): SessionStore {
  const store = createStore<{ session: Session | null }>(() => ({ session: null }));
  const loadPromise = readStoredSession(runtime).then((session) => {
    if (session !== null) store.setState({ session });
  });
  return { store, loadPromise };
}

export async function getSession(runtime: Runtime): Promise<Session | null> {
  const { store, loadPromise } = runtime.getSingleton(createSessionStore);
  await loadPromise;
  return store.getState().session;
}

/** Resolves to null without a session, and for an anonymous one. */
export async function getEmailSession(runtime: Runtime): Promise<Session | null> {
  const session = await getSession(runtime);
  return session?.email ? session : null;
}

export async function setSession(runtime: Runtime, session: Session | null): Promise<void> {
  const { store, loadPromise } = runtime.getSingleton(createSessionStore);
  const { secureStorage } = runtime.services;
  await loadPromise;
  store.setState({ session });
  if (session === null) await secureStorage.removeItem(SESSION_KEY);
  else await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function isCurrentSession(runtime: Runtime, { token }: Session): Promise<boolean> {
  return (await getSession(runtime))?.token === token;
}

/** Sends a request with the token of `session`, and discards a session that the backend refuses. */
export async function requestWithSession<Result>(
  runtime: Runtime,
  session: Session,
  sendRequest: (token: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(session.token);
  } catch (error) {
    if (hasErrorCode(error, 'INVALID_SESSION') && (await isCurrentSession(runtime, session))) {
      await setSession(runtime, null);
    }
    throw error;
  }
}

export function useSignedInEmail(): string | null {
  const { store } = useSingleton(createSessionStore);
  return useStore(store, ({ session }) => session?.email ?? null);
}

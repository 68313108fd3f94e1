import { createStore, useStore, type StoreApi } from 'zustand';
import { useSingleton, type SingletonFactory } from '../../services/runtime';

export type ToolStateDefinition<State> = SingletonFactory<StoreApi<State>>;

/**
 * Defines in-memory state that the app and all windows share, such as a search text. Unlike
 * `useState`, it survives a tool switch and "open in app". It ends with the process.
 */
export function defineToolState<State extends object>(
  initialState: State,
): ToolStateDefinition<State> {
  return () => createStore(() => initialState);
}

/** The setter merges a partial state, or the result of an updater function. */
export function useToolState<State>(
  definition: ToolStateDefinition<State>,
): [State, StoreApi<State>['setState']] {
  const store = useSingleton(definition);
  return [useStore(store), store.setState];
}

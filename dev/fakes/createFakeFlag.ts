import { createStore } from 'zustand/vanilla';
import type { ObservableFlag } from '../../src/services/deviceServices';

export interface FakeFlag extends ObservableFlag {
  set: (value: boolean) => void;
}

export function createFakeFlag(initialValue: boolean): FakeFlag {
  const store = createStore(() => initialValue);
  return { get: store.getState, subscribe: store.subscribe, set: (value) => store.setState(value) };
}

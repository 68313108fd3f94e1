import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { ObservableFlag } from '../../services/deviceServices';

export function createOnlineFlag(): ObservableFlag {
  const store = createStore(() => true);
  // `isConnected` is null until the first report; an unknown state counts as online.
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { get: store.getState, subscribe: store.subscribe };
}

export function createAppActiveFlag(): ObservableFlag {
  const store = createStore(() => AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => store.setState(state === 'active'));
  return { get: store.getState, subscribe: store.subscribe };
}

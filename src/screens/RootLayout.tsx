import { Stack, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { settingsDocument } from '../features/settings/settings';
import { useDocument } from '../features/storage/storageHooks';
import { getOverlayStore } from '../overlay/overlayStore';
import { useRuntime } from '../services/runtime';
import { THEMES, ThemeContext } from '../ui/theme';
import { getHref } from './host/appRoutes';

/** Navigates to the screen that a floating window asked for. */
function usePendingDestination(): void {
  // The imported `router` throws during the first mount, which a window can cause; this one queues.
  const router = useRouter();
  const store = getOverlayStore(useRuntime());
  const destination = useStore(store, ({ pendingDestination }) => pendingDestination);
  useEffect(() => {
    if (destination === null) return;
    store.setState({ pendingDestination: null });
    router.dismissTo('/');
    if (destination !== 'home') router.push(getHref(destination));
  }, [router, store, destination]);
}

export function RootLayout(): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [{ theme: themePreference }] = useDocument(settingsDocument);
  const theme = THEMES[themePreference === 'system' ? systemScheme : themePreference];
  usePendingDestination();

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: theme.colors.background },
        }}
      />
    </ThemeContext>
  );
}

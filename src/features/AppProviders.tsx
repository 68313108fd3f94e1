import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { RuntimeContext, type Runtime } from '../services/runtime';
import { FONT_SOURCES } from '../ui/fonts';

/** React context does not cross surfaces, so the app and each window mount their own providers. */
export function AppProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && fontError === null) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

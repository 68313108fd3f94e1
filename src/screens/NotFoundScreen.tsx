import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

/** An unknown deep link returns to Home. `Redirect` would put a second Home on the stack. */
export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  useEffect(() => router.dismissTo('/'), [router]);
  return null;
}

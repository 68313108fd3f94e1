import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** An unknown deep link opens Home. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />;
}

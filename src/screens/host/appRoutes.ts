import type { Href } from 'expo-router';
import type { AppDestination } from '../../host/toolRoutes';

export function getHref(destination: AppDestination): Href {
  if (typeof destination === 'string') return destination === 'home' ? '/' : `/${destination}`;
  return {
    pathname: '/tools/[toolId]',
    params: { ...destination.params, toolId: destination.toolId },
  };
}

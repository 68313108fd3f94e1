import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Services } from './Services';

export type SingletonFactory<Instance> = (runtime: Runtime) => Instance;

/** The state that the app and all floating windows share. It lives outside every React tree. */
export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  /** Calls `createInstance` on first use, and returns that result from then on. */
  getSingleton<Instance>(createInstance: SingletonFactory<Instance>): Instance;
}

export function createRuntime(services: Services, queryClient: QueryClient): Runtime {
  const instances = new Map<SingletonFactory<unknown>, unknown>();
  const runtime: Runtime = {
    services,
    queryClient,
    getSingleton<Instance>(createInstance: SingletonFactory<Instance>): Instance {
      if (!instances.has(createInstance)) instances.set(createInstance, createInstance(runtime));
      return instances.get(createInstance) as Instance;
    },
  };
  return runtime;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime() requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

/** `createInstance` is the cache key, so it must be a module-level function. */
export function useSingleton<Instance>(createInstance: SingletonFactory<Instance>): Instance {
  return useRuntime().getSingleton(createInstance);
}

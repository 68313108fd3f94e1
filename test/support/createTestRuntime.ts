import { createFakeLocalServices } from '../../dev/fakes/createFakeLocalServices';
import { UNREACHABLE_HTTP_CLIENT } from '../../dev/fakes/unreachableHttpClient';
import { getGameServerOrigins } from '../../dev/gameServers/gameServerOrigins';
import { createRemoteServices } from '../../src/adapters/createRemoteServices';
import { createQueryClient } from '../../src/features/query/createQueryClient';
import { createRuntime } from '../../src/services/runtime';
import type { Services } from '../../src/services/Services';

const BASE_URL = 'http://127.0.0.1';

/** Fake device services, and remote APIs that are unreachable unless `overrides` replaces them. */
export function createTestServices(overrides: Partial<Services> = {}) {
  const origins = { ...getGameServerOrigins(BASE_URL), backend: BASE_URL, images: BASE_URL };
  const services = {
    ...createFakeLocalServices(),
    ...createRemoteServices(UNREACHABLE_HTTP_CLIENT, origins),
    supportEmail: 'support@runeside.example',
  };
  return { ...services, ...overrides } as typeof services;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** A runtime without background work. A second runtime on the same `services` is an app restart. */
export function createTestRuntime(services: TestServices = createTestServices()) {
  return Object.assign(createRuntime(services, createQueryClient()), { services });
}

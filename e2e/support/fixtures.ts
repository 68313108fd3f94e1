import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { test as baseTest, expect } from '@playwright/test';
import Fastify from 'fastify';
import { startGameServers, type GameServers } from '../../dev/gameServers/startGameServers';
import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import { PreviewApp } from './PreviewApp';

interface TestFixtures {
  app: PreviewApp;
  /** By default no backend answers. A test that needs one overrides this fixture. */
  backendUrl: string;
}

interface WorkerFixtures {
  gameServers: GameServers;
  previewUrl: string;
}

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  gameServers: [
    async ({}, use) => {
      const gameServers = await startGameServers();
      await use(gameServers);
      await gameServers.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, use) => {
      const server = Fastify({ forceCloseConnections: true });
      await server.register(fastifyStatic, { root: path.join(BUILD_DIRECTORY, 'preview') });
      server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
      await use(await server.listen({ host: '127.0.0.1', port: 0 }));
      await server.close();
    },
    { scope: 'worker' },
  ],

  backendUrl: ({ gameServers }, use) => use(`${gameServers.baseUrl}/no-backend`),

  app: async ({ page, context, gameServers, previewUrl, backendUrl }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await context.route(
      ({ hostname }) => !LOOPBACK_HOSTS.includes(hostname),
      (route) => route.abort(),
    );
    await page.addInitScript(
      (config) => {
        window.previewConfig = config;
      },
      { gameServersUrl: gameServers.baseUrl, backendUrl, isLive: false },
    );
    await use(new PreviewApp(page, previewUrl));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

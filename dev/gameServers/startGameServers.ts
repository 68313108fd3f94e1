import cors from '@fastify/cors';
import httpProxy from '@fastify/http-proxy';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  formatUserAgent,
  GAME_SERVICE_ORIGINS,
  type GameServiceName,
} from '../../src/adapters/serviceOrigins';
import { DEV_SUPPORT_EMAIL } from '../ports';
import { registerHiscoresRoutes } from './registerHiscoresRoutes';
import { registerImageRoutes } from './registerImageRoutes';
import { registerNewsRoutes } from './registerNewsRoutes';
import { registerPricesRoutes } from './registerPricesRoutes';
import { registerTrackerRoutes } from './registerTrackerRoutes';
import { registerWikiRoutes } from './registerWikiRoutes';

const FAKE_ROUTES: Record<GameServiceName, ((app: FastifyInstance) => void)[]> = {
  jagex: [registerHiscoresRoutes, registerNewsRoutes],
  prices: [registerPricesRoutes],
  tracker: [registerTrackerRoutes],
  wiki: [registerWikiRoutes],
};

export interface GameServers {
  baseUrl: string;
  stop: () => Promise<void>;
}

async function registerFakes(app: FastifyInstance): Promise<void> {
  registerImageRoutes(app);
  for (const [serviceName, routeGroups] of Object.entries(FAKE_ROUTES)) {
    await app.register(
      (scope, _options, done) => {
        routeGroups.forEach((registerRoutes) => registerRoutes(scope));
        done();
      },
      { prefix: `/${serviceName}` },
    );
  }
}

/** A browser may neither set `User-Agent` nor read the hiscores across origins. */
async function registerProxies(app: FastifyInstance): Promise<void> {
  const headers = { 'user-agent': formatUserAgent('development', DEV_SUPPORT_EMAIL) };
  for (const [serviceName, upstream] of Object.entries(GAME_SERVICE_ORIGINS)) {
    await app.register(httpProxy, {
      upstream,
      prefix: `/${serviceName}`,
      httpMethods: ['GET', 'POST'],
      replyOptions: { rewriteRequestHeaders: () => headers },
    });
  }
}

/** Serves the game services on loopback, in their own HTTP formats. Port 0 picks a free port. */
export async function startGameServers({ port = 0, isLive = false } = {}): Promise<GameServers> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    exposedHeaders: ['retry-after'],
  });
  await (isLive ? registerProxies(app) : registerFakes(app));
  return { baseUrl: await app.listen({ host: '127.0.0.1', port }), stop: () => app.close() };
}

import type { Locator } from '@playwright/test';
import { getMapRoute } from '../../src/features/map/mapRoute';
import { testWithMapBackend } from '../support/mapBackend';
import type { PreviewApp } from '../support/PreviewApp';
import { publishNewerMap } from '../support/publishNewerMap';
import { seedMap } from '../support/seedMap';
import { defineScenes } from './defineScenes';

const destination = { toolId: 'world-map' } as const;
const ALL_LAYERS = ['fairyRing', 'teleport', 'dungeon', 'farmingPatch'];

async function pressDownload(surface: Locator, expectedText: string) {
  await surface.getByRole('button', { name: /^Download ·/ }).click();
  await surface.getByText(expectedText).waitFor();
}

/** Answers the first range; later ones fail or never answer. */
async function interruptAfterFirstChunk(app: PreviewApp, outcome: 'abort' | 'stall') {
  await publishNewerMap(app);
  await app.page.route('**/map/*.pmtiles', async (route) => {
    const isFirstChunk = route.request().headers().range?.startsWith('bytes=0-');
    if (isFirstChunk) await route.fulfill({ status: 206, body: Buffer.alloc(1024 * 1024) });
    else if (outcome === 'abort') await route.abort();
  });
}

async function zoomOut(surface: Locator, stepCount: number) {
  for (let step = 0; step < stepCount; step += 1) {
    await surface.getByRole('button', { name: 'Zoom out' }).click({ force: true });
  }
}

async function searchMap(surface: Locator, isWindow: boolean, query: string) {
  if (isWindow) await surface.getByRole('button', { name: 'Search the map' }).click();
  await surface.getByRole('textbox').fill(query);
}

defineScenes(
  'world-map',
  [
    {
      name: 'first-use',
      destination,
      act: (surface) => surface.getByText(/^Download ·/).waitFor(),
    },
    {
      name: 'downloading',
      destination,
      arrange: (app) => interruptAfterFirstChunk(app, 'stall'),
      act: (surface) => pressDownload(surface, '1 MB of'),
    },
    {
      name: 'failed',
      destination,
      arrange: (app) => interruptAfterFirstChunk(app, 'abort'),
      act: (surface) => pressDownload(surface, 'Download failed'),
    },
    {
      name: 'no-storage',
      destination,
      async act(surface, app) {
        await app.page.evaluate(
          () => (window.preview.services.fileStorage.capacityBytes = 100_000),
        );
        await pressDownload(surface, 'Not enough storage');
      },
    },
    {
      name: 'update',
      destination,
      async arrange(app) {
        await publishNewerMap(app);
        await seedMap(app);
      },
    },
    {
      name: 'update-failed',
      destination,
      async arrange(app) {
        await interruptAfterFirstChunk(app, 'abort');
        await seedMap(app);
      },
      async act(surface, _app, isWindow) {
        // A window shows no update notice.
        if (isWindow) return;
        await surface.getByRole('button', { name: 'Update' }).click();
        await surface.getByText('Download failed').waitFor();
      },
    },
    {
      name: 'unreachable',
      destination,
      arrange: async (app) =>
        void (await app.page.route('**/map/manifest.json', (route) => route.abort())),
      act: (surface) => surface.getByText(/^Couldn’t connect/).waitFor(),
    },
    {
      name: 'settings',
      destination: 'settings',
      async arrange(app) {
        await interruptAfterFirstChunk(app, 'stall');
        await seedMap(app);
      },
      async act(surface) {
        await surface.getByRole('button', { name: /^Update map/ }).click();
        await surface.getByText('1 MB of').waitFor();
        await surface
          .getByText('Delete map')
          .evaluate((row) => row.scrollIntoView({ block: 'center' }));
      },
    },
    { name: 'whole-surface', destination, arrange: seedMap, act: (surface) => zoomOut(surface, 5) },
    { name: 'overview', destination, arrange: seedMap, act: (surface) => zoomOut(surface, 2) },
    {
      name: 'layers',
      destination,
      async arrange(app) {
        await app.seedRecord('map-preferences/default', { layers: ALL_LAYERS, recentPlaceIds: [] });
        await seedMap(app);
      },
      async act(surface, _app, isWindow) {
        if (isWindow) await surface.getByRole('button', { name: 'Layers' }).click();
      },
    },
    {
      name: 'pin',
      destination: getMapRoute({ x: 3164, y: 3487, plane: 0 }, 'Grand Exchange booth'),
      arrange: seedMap,
    },
    {
      name: 'dungeon',
      destination: getMapRoute({ x: 2412, y: 4434, plane: 0 }, 'BKS · Zanaris'),
      arrange: seedMap,
    },
    {
      name: 'search',
      destination,
      arrange: seedMap,
      act: (surface, _app, isWindow) => searchMap(surface, isWindow, 'cath'),
    },
    {
      name: 'no-result',
      destination,
      arrange: seedMap,
      act: (surface, _app, isWindow) => searchMap(surface, isWindow, 'zzzz'),
    },
    {
      name: 'selected',
      destination,
      arrange: seedMap,
      async act(surface, _app, isWindow) {
        await searchMap(surface, isWindow, 'castle wars ring');
        await surface.getByRole('button', { name: /Ring of Dueling/ }).click();
      },
    },
  ],
  testWithMapBackend,
);

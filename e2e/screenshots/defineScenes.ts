import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import type { Size } from '../../src/host/ToolHost';
import type { AppDestination, ToolRoute } from '../../src/host/toolRoutes';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { emulateFontScale } from './emulateFontScale';
import { findLayoutDefects } from './findLayoutDefects';

export interface Scene {
  /** The state that the scene shows, such as `filled` or `offline`. */
  name: string;
  destination: AppDestination;
  /** For a state that only a window has. */
  isWindowOnly?: boolean;
  /** Runs before the app starts: seeds storage and intercepts requests. */
  arrange?: (app: PreviewApp) => Promise<void>;
  /** Runs once in each host, and ends by waiting for the state. `surface` is the screen or the window. */
  act?: (surface: Locator, app: PreviewApp, isWindow: boolean) => Promise<void>;
}

interface Capture {
  input: Buffer;
  left: number;
  top: number;
}

const SHEET_SIZE = { width: 2365, height: 1050 };
const SETTLE_DELAY_MS = 450;
const WINDOW_COLUMN_LEFT = 1565;
const LARGE_TEXT_COLUMN_LEFT = 1190;

const SCREEN_VARIANTS = [
  { width: 412, height: 860, colorScheme: 'dark', left: 0 },
  { width: 412, height: 860, colorScheme: 'light', left: 427 },
  { width: 320, height: 600, colorScheme: 'dark', left: 854 },
  { width: 800, height: 360, colorScheme: 'light', left: WINDOW_COLUMN_LEFT },
] as const;

/** Takes a screenshot of `surface`. A layout defect fails the test, but the sheet is still written. */
async function captureSurface(surface: Locator, variantName: string): Promise<Buffer> {
  await surface.page().waitForTimeout(SETTLE_DELAY_MS);
  const screenshot = await surface.screenshot();
  expect.soft(await surface.evaluate(findLayoutDefects), variantName).toEqual([]);
  return screenshot;
}

/** `resize` makes the app render again, and so read the new font scale. */
async function enlargeText(app: PreviewApp, resize: () => Promise<void>): Promise<void> {
  await app.page.evaluate(() => window.preview.setFontScale(2));
  await resize();
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  await app.page.evaluate(emulateFontScale, 2);
}

async function captureScreens(app: PreviewApp, scene: Scene): Promise<Capture[]> {
  await app.open(scene.destination);
  await scene.act?.(app.screen, app, false);
  const phone = app.page.locator('#phone');
  const captures: Capture[] = [];
  for (const { width, height, colorScheme, left } of SCREEN_VARIANTS) {
    await app.page.emulateMedia({ colorScheme });
    await app.setDisplaySize(width, height);
    captures.push({ input: await captureSurface(phone, `${width} dp`), left, top: 0 });
  }

  await enlargeText(app, () => app.setDisplaySize(360, 860));
  return [
    ...captures,
    { input: await captureSurface(phone, '200% text'), left: LARGE_TEXT_COLUMN_LEFT, top: 0 },
  ];
}

/** Gives every window `size`, or its minimum size. */
async function resizeWindows(app: PreviewApp, size?: Size): Promise<void> {
  await app.page.evaluate((requestedSize) => {
    const { overlay } = window.preview.services;
    for (const { id, x, y, minWidth, minHeight } of overlay.store.getState().windows) {
      const { width = minWidth, height = minHeight } = requestedSize ?? {};
      overlay.emit('onWindowBoundsChanged', { windowId: id, x, y, width, height });
    }
  }, size);
}

async function captureWindows(app: PreviewApp, scene: Scene, route: ToolRoute): Promise<Capture[]> {
  await app.open('home');
  await app.setDisplaySize(860, 412);
  const surface = await app.openWindow(route);
  await scene.act?.(surface, app, true);
  const defaultSizeImage = await captureSurface(surface, 'default size');
  const defaultSize = await surface.boundingBox();

  await resizeWindows(app);
  const minSizeImage = await captureSurface(surface, 'minimum size');

  await enlargeText(app, () => resizeWindows(app, defaultSize));
  const largeTextImage = await captureSurface(surface, 'window with large text');
  return [
    { input: defaultSizeImage, left: WINDOW_COLUMN_LEFT, top: 370 },
    { input: minSizeImage, left: WINDOW_COLUMN_LEFT + 470, top: 370 },
    { input: largeTextImage, left: WINDOW_COLUMN_LEFT, top: 712 },
  ];
}

/**
 * Writes one contact sheet per scene to `build/screenshots/<groupName>-<scene>.png`: 412 dp dark and
 * light, 320 dp, 200% text, landscape, and a tool's window at its default size, at its minimum size
 * and with large text.
 */
export function defineScenes(groupName: string, scenes: Scene[], sceneTest = test): void {
  for (const scene of scenes) {
    sceneTest.describe(`${groupName} ${scene.name}`, () => {
      // Each host starts from empty storage, so each has its own test; the last one writes the sheet.
      sceneTest.describe.configure({ mode: 'serial' });
      const captures: Capture[] = [];
      const { destination } = scene;

      if (!scene.isWindowOnly) {
        sceneTest('full screen', async ({ app }) => {
          await scene.arrange?.(app);
          captures.push(...(await captureScreens(app, scene)));
          await expect(app.screen.getByText('Something went wrong here')).toHaveCount(0);
        });
      }

      if (typeof destination !== 'string') {
        sceneTest('window', async ({ app }) => {
          await scene.arrange?.(app);
          captures.push(...(await captureWindows(app, scene, destination)));
          await expect(app.windows.getByText('Something went wrong here')).toHaveCount(0);
        });
      }

      sceneTest.afterAll(async () => {
        const sheetPath = path.join(
          BUILD_DIRECTORY,
          'screenshots',
          `${groupName}-${scene.name}.png`,
        );
        await mkdir(path.dirname(sheetPath), { recursive: true });
        await rm(sheetPath, { force: true });
        const sheet = sharp({ create: { ...SHEET_SIZE, channels: 3, background: '#56643F' } });
        await sheet.composite(captures).toFile(sheetPath);
      });
    });
  }
}

import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import type { AppDestination, ToolRoute } from '../../src/host/toolRoutes';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { emulateFontScale } from './emulateFontScale';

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

const SHEET_SIZE = { width: 2365, height: 860 };
const SETTLE_DELAY_MS = 450;
const WINDOW_COLUMN_LEFT = 1565;
const LARGE_TEXT_COLUMN_LEFT = 1190;

const SCREEN_VARIANTS = [
  { width: 412, height: 860, colorScheme: 'dark', left: 0 },
  { width: 412, height: 860, colorScheme: 'light', left: 427 },
  { width: 320, height: 600, colorScheme: 'dark', left: 854 },
  { width: 800, height: 360, colorScheme: 'light', left: WINDOW_COLUMN_LEFT },
] as const;

async function captureScreens(app: PreviewApp, scene: Scene): Promise<Capture[]> {
  await app.open(scene.destination);
  await scene.act?.(app.screen, app, false);
  const captures: Capture[] = [];
  for (const { width, height, colorScheme, left } of SCREEN_VARIANTS) {
    await app.page.emulateMedia({ colorScheme });
    await app.setDisplaySize(width, height);
    await app.page.waitForTimeout(SETTLE_DELAY_MS);
    captures.push({ input: await app.page.locator('#phone').screenshot(), left, top: 0 });
  }

  await app.page.evaluate(() => window.preview.setFontScale(2));
  await app.setDisplaySize(360, 860);
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  await app.page.evaluate(emulateFontScale, 2);
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  return [
    ...captures,
    { input: await app.page.locator('#phone').screenshot(), left: LARGE_TEXT_COLUMN_LEFT, top: 0 },
  ];
}

async function captureWindows(app: PreviewApp, scene: Scene, route: ToolRoute): Promise<Capture[]> {
  await app.open('home');
  await app.setDisplaySize(860, 412);
  const surface = await app.openWindow(route);
  await scene.act?.(surface, app, true);
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  const defaultSize = { input: await surface.screenshot(), left: WINDOW_COLUMN_LEFT, top: 380 };

  await app.page.evaluate(() => {
    const { overlay } = window.preview.services;
    for (const { id, x, y, minWidth, minHeight } of overlay.store.getState().windows) {
      overlay.emit('onWindowBoundsChanged', {
        windowId: id,
        x,
        y,
        width: minWidth,
        height: minHeight,
      });
    }
  });
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  return [
    defaultSize,
    { input: await surface.screenshot(), left: WINDOW_COLUMN_LEFT + 460, top: 380 },
  ];
}

/**
 * Writes one contact sheet per scene to `build/screenshots/<groupName>-<scene>.png`: 412 dp dark and
 * light, 320 dp, 200% text, landscape, and a tool's window at its default and minimum size.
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

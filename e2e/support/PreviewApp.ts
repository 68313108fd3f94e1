import { expect, type Locator, type Page } from '@playwright/test';
import type { AppDestination, ToolRoute } from '../../src/host/toolRoutes';

function getPath(destination: AppDestination): string {
  if (typeof destination === 'string') return destination === 'home' ? '/' : `/${destination}`;
  return `/tools/${destination.toolId}?${new URLSearchParams(destination.params).toString()}`;
}

/** Drives the browser preview. */
export class PreviewApp {
  readonly page: Page;
  /** The full-screen app. */
  readonly screen: Locator;
  /** All floating windows, in opening order. */
  readonly windows: Locator;
  private readonly previewUrl: string;

  constructor(page: Page, previewUrl: string) {
    this.page = page;
    this.previewUrl = previewUrl;
    this.screen = page.locator('#root');
    this.windows = page.locator('.floating-window');
  }

  /** Sets a `localStorage` key before the first `open`; a later restart keeps the app's changes. */
  async seedValue(key: string, text: string): Promise<void> {
    await this.page.addInitScript(
      (seed) => {
        if (window !== window.top || localStorage.getItem(`seeded:${seed.key}`)) return;
        localStorage.setItem(`seeded:${seed.key}`, 'true');
        localStorage.setItem(seed.key, seed.text);
      },
      { key, text },
    );
  }

  /** Stores a version 1 record of user data. The key of a document is `<name>/default`. */
  async seedRecord(key: string, value: unknown, updatedAtMs = Date.now()): Promise<void> {
    await this.seedValue(`user-data:${key}`, JSON.stringify({ version: 1, updatedAtMs, value }));
  }

  async seedDefaultPlayer(defaultPlayer: string, defaultMode = 'normal'): Promise<void> {
    const settings = {
      defaultPlayer,
      defaultMode,
      overlayOpacity: 90,
      timerSound: true,
      theme: 'system',
    };
    await this.seedRecord('settings/default', settings);
  }

  /** Starts the app at `destination`. A second call is a restart that keeps stored data. */
  async open(destination: AppDestination = 'home'): Promise<void> {
    await this.page.goto(this.previewUrl + getPath(destination));
    await expect(this.screen.getByRole('heading').first()).toBeVisible();
  }

  /** Opens a floating window with the permission granted, then puts the game in front. */
  async openWindow(route: ToolRoute): Promise<Locator> {
    const result = await this.page.evaluate(async (windowRoute) => {
      const { services, openWindow } = window.preview;
      services.overlay.closePermissionPage(true);
      const openResult = await openWindow(windowRoute);
      services.isAppActive.set(false);
      return openResult;
    }, route);
    expect(result).toBe('opened');
    return this.windows.nth((await this.windows.count()) - 1);
  }

  async setDisplaySize(width: number, height: number): Promise<void> {
    await this.page.evaluate((size) => window.preview.setDisplaySize(size.width, size.height), {
      width,
      height,
    });
  }

  /** Airplane mode. It survives a restart. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate((value) => window.preview.services.isOnline.set(value), isOnline);
  }

  /** Waits for the throttled write that saves a query whose key contains `queryKeyText`. */
  async waitUntilCached(queryKeyText: string): Promise<void> {
    await this.page.waitForFunction(
      (text) => localStorage.getItem('cache:query-cache')?.includes(text),
      queryKeyText,
    );
  }
}

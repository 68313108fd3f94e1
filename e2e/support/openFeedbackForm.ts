import { expect } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

/** Restarts an open app at `/feedback`. */
export async function openFeedbackForm(app: PreviewApp): Promise<void> {
  await app.page.goto(new URL('/feedback', app.page.url()).href);
  await expect(app.screen.getByLabel('Message')).toBeVisible();
}

import type { Locator } from '@playwright/test';

/** Performs taps and keys, and counts them. */
export function createTapCounter() {
  const counter = {
    count: 0,
    async tap(target: Locator) {
      counter.count += 1;
      await target.click();
    },
    /** One tap to focus `field`, and one for each key. */
    async type(field: Locator, text: string) {
      await counter.tap(field);
      counter.count += text.length;
      await field.pressSequentially(text);
    },
  };
  return counter;
}

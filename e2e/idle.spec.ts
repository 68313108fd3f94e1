import { installActivityProbe } from './support/activityProbe';
import { expect, test } from './support/fixtures';

const TOOL_IDS = [
  'hiscores',
  'compare',
  'tracker',
  'prices',
  'clues',
  'quests',
  'fairy-rings',
  'world-map',
  'combat',
  'xp',
  'skills',
  'diaries',
  'timers',
  'todo',
  'notepad',
  'calculator',
  'wiki',
  'news',
];
const OPENING_COUNT = 100;

test.beforeEach(async ({ app }) => {
  await app.seedDefaultPlayer('Oak Tree');
  await app.seedRecord('pro-status/default', {
    isPro: true,
    userId: 'user',
    proCheckedAtMs: Date.now(),
  });
  await app.seedRecord('price-watchlist/4151', { name: 'Abyssal whip' });
  await app.seedRecord('notes/a', { title: 'Gear', body: 'Whip', createdAtMs: 1 });
});

/** Lets responses arrive, and runs the indexing and the throttled cache writes that they cause. */
async function waitUntilSettled(page) {
  for (let round = 0; round < 2; round += 1) {
    await expect
      .poll(() => page.evaluate(() => window.preview.runtime.queryClient.isFetching()))
      .toBe(0);
    await page.waitForTimeout(500);
    await page.clock.runFor(5000);
  }
}

test('with every tool collapsed, 60 s pass with no request, commit or timer', async ({
  app,
  page,
}) => {
  const probe = await installActivityProbe(page);
  await app.open();
  for (const toolId of TOOL_IDS) {
    const floatingWindow = await app.openWindow({ toolId });
    await floatingWindow.getByRole('button', { name: 'Collapse' }).dispatchEvent('click');
  }
  await waitUntilSettled(page);
  const activityBefore = await probe.readActivity();

  await page.clock.runFor(60_000);
  await page.waitForTimeout(500);

  expect(activityBefore.commitCount).toBeGreaterThan(TOOL_IDS.length);
  expect(activityBefore.timerCallbackCount).toBeGreaterThan(0);
  expect(await probe.readActivity()).toEqual(activityBefore);
});

for (const toolId of TOOL_IDS) {
  test(`opening and closing ${toolId} ${OPENING_COUNT} times leaves nothing behind`, async ({
    app,
    page,
  }) => {
    const probe = await installActivityProbe(page);
    await app.open('settings');

    async function openAndClose(count) {
      await page.evaluate(
        async (options) => {
          const waitForTask = () =>
            new Promise((resolve) => {
              const channel = new MessageChannel();
              channel.port1.onmessage = resolve;
              channel.port2.postMessage(null);
            });
          window.preview.services.overlay.closePermissionPage(true);
          for (let index = 0; index < options.count; index += 1) {
            await window.preview.openWindow({ toolId: options.toolId });
            const findCloseButton = () =>
              document.querySelector('.floating-window [aria-label="Close"]');
            do await waitForTask();
            while (findCloseButton() === null);
            await waitForTask();
            findCloseButton().click();
          }
        },
        { toolId, count },
      );
      await waitUntilSettled(page);
      return probe.readResources();
    }
    // The first openings create the stores that live as long as the process.
    const resourcesBefore = await openAndClose(2);

    expect(await openAndClose(OPENING_COUNT)).toEqual(resourcesBefore);
  });
}

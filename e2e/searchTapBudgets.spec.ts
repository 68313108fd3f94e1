import { createTapCounter } from './support/createTapCounter';
import { expect, test } from './support/fixtures';

async function startFromBubble(app, toolId) {
  await app.open();
  await app.setDisplaySize(860, 412);
  const floatingWindow = await app.openWindow({ toolId });
  await floatingWindow.getByRole('button', { name: 'Collapse' }).click();
  const taps = createTapCounter();
  await taps.tap(floatingWindow.getByRole('button', { name: /^Expand/ }));
  return { floatingWindow, taps };
}

async function searchFromCalculator(app, text) {
  const { floatingWindow, taps } = await startFromBubble(app, 'calculator');
  await taps.tap(floatingWindow.getByRole('button', { name: /switch tool/ }));
  await taps.type(floatingWindow.getByLabel('Search everything'), text);
  return { floatingWindow, taps };
}

test('the price of an item by its slang name takes at most 8 taps from another tool', async ({
  app,
}) => {
  const { floatingWindow, taps } = await searchFromCalculator(app, 'tbow');

  const row = floatingWindow.getByRole('button', { name: /^Twisted bow Sell \S+ Buy [\d,.]+/ });
  await expect(row).toBeInViewport({ ratio: 0.99 });
  expect(taps.count).toBeLessThanOrEqual(8);
});

test('the fairy ring for Zulrah takes at most 7 taps from another tool', async ({ app }) => {
  const { floatingWindow, taps } = await searchFromCalculator(app, 'zul');

  await expect(
    floatingWindow.getByText('Timer ·').or(floatingWindow.getByText('Sell ')).first(),
  ).toBeAttached();
  await expect(floatingWindow.getByText('BJS', { exact: true })).toBeInViewport({ ratio: 0.99 });
  expect(taps.count).toBeLessThanOrEqual(7);
});

test('the margins after tax of the watchlist take 1 tap', async ({ app }) => {
  await app.seedRecord('price-watchlist/4151', { name: 'Abyssal whip' });

  const { floatingWindow, taps } = await startFromBubble(app, 'prices');

  await expect(floatingWindow.getByText(/[\d,]+ after tax/)).toBeInViewport({ ratio: 0.99 });
  expect(taps.count).toBe(1);
});

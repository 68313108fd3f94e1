import { expect, test } from './support/fixtures';

test('acceptance 10: offline after a restart, an earlier search shows its age and a new one has no data', async ({
  app,
}) => {
  const searchField = app.screen.getByRole('textbox', { name: 'Search items' });
  await app.open({ toolId: 'prices' });
  await searchField.fill('whip');
  await expect(app.screen.getByText('Abyssal whip')).toBeVisible();

  await app.setOnline(false);
  await app.open({ toolId: 'prices' });
  await searchField.fill('whip');
  await expect(app.screen.getByRole('button', { name: /Abyssal whip Sell [\d,]+/ })).toBeVisible();
  await expect(app.screen.getByText(/Offline · saved just now/)).toBeVisible();

  await searchField.fill('shark');
  await expect(app.screen.getByText('Offline – no saved data')).toBeVisible();
});

test('an item found by slang and starred in a window shows its margin on the watchlist', async ({
  app,
}) => {
  await app.open();
  const surface = await app.openWindow({ toolId: 'prices' });
  await surface.getByRole('textbox').fill('tbow');
  await surface.getByText('Twisted bow').click();
  await surface.getByRole('button', { name: 'Add to watchlist' }).click();
  await surface.getByRole('button', { name: 'Back' }).click();
  await surface.getByRole('textbox').clear();

  await expect(surface.getByRole('button', { name: /Twisted bow.* after tax/ })).toBeVisible();
  await expect(surface.getByText('Watchlist · Updated just now')).toBeVisible();
});

test('dragging across the chart shows the prices of the point under the finger', async ({
  app,
}) => {
  await app.open({ toolId: 'prices', params: { itemId: '4151' } });
  const chart = app.screen.getByRole('slider', { name: 'Price history' });
  await chart.hover({ position: { x: 40, y: 80 } });
  await app.page.mouse.down();
  const firstTime = await chart.getByText(/, \d\d:\d\d$/).innerText();

  await chart.hover({ position: { x: 220, y: 80 } });

  await expect(chart.getByText(/, \d\d:\d\d$/)).not.toHaveText(firstTime);
  await expect(chart.getByText('Volume')).toBeVisible();
});

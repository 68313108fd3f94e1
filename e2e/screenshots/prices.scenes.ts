import { expect, type Locator } from '@playwright/test';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const destination = { toolId: 'prices' } as const;

function getItemRoute(itemId: string) {
  return { ...destination, params: { itemId } };
}

async function seedLists(app: PreviewApp) {
  const watchedItems = [
    [4151, 'Abyssal whip'],
    [536, 'Dragon bones'],
    [385, 'Shark'],
    [22486, 'Scythe of Vitur (uncharged)'],
    [20014, '3rd Age pickaxe'],
  ] as const;
  for (const [index, [id, name]] of watchedItems.entries()) {
    await app.seedRecord(`price-watchlist/${id}`, { name }, index);
  }
  await app.seedRecord('price-recent-items/2434', { name: 'Prayer potion(4)' });
  await app.seedRecord('price-recent-items/13190', { name: 'Old school bond' });
}

async function searchFor(surface: Locator, text: string, expectedText: string) {
  await surface.getByRole('textbox').fill(text);
  await expect(surface.getByText(expectedText).first()).toBeVisible();
}

async function waitForChart(surface: Locator) {
  await expect(surface.getByRole('slider')).toBeAttached();
}

function failRequests(urlPattern: RegExp) {
  return async (app: PreviewApp) => {
    await app.page.route(urlPattern, (route) =>
      route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
    );
  };
}

defineScenes('prices', [
  { name: 'first-use', destination },
  {
    name: 'watchlist',
    destination,
    arrange: seedLists,
    act: (surface) => expect(surface.getByText('Abyssal whip')).toBeVisible(),
  },
  { name: 'results', destination, act: (surface) => searchFor(surface, 'dragon', 'Sell') },
  { name: 'no-results', destination, act: (surface) => searchFor(surface, 'qqqq', 'No items') },
  {
    name: 'loading',
    destination: getItemRoute('4151'),
    arrange: async (app) => void (await app.page.route(/\/latest/, () => undefined)),
  },
  {
    name: 'error',
    destination,
    arrange: failRequests(/\/api\/v2\//),
    act: (surface) => searchFor(surface, 'whip', 'Prices unavailable'),
  },
  {
    name: 'offline',
    destination,
    act: async (surface, app) => {
      await searchFor(surface, 'whip', 'Sell');
      await app.setOnline(false);
    },
  },
  { name: 'item', destination: getItemRoute('4151'), act: waitForChart },
  {
    name: 'item-figures',
    destination: getItemRoute('13190'),
    act: (surface) => surface.getByText('OSRS Wiki prices').scrollIntoViewIfNeeded(),
  },
  {
    name: 'item-scrubbed',
    destination: getItemRoute('20997'),
    act: async (surface, app) => {
      await surface.getByRole('tab', { name: '1D' }).click();
      await surface.getByRole('slider').hover({ position: { x: 90, y: 40 } });
      await app.page.mouse.down();
    },
  },
  {
    name: 'item-rarely-traded',
    destination: getItemRoute('20014'),
    act: async (surface, app) => {
      await waitForChart(surface);
      await app.setOnline(false);
    },
  },
  {
    name: 'chart-error',
    destination: getItemRoute('22486'),
    arrange: failRequests(/\/timeseries/),
    act: (surface) => expect(surface.getByRole('button', { name: 'Try again' })).toBeAttached(),
  },
  { name: 'not-found', destination: getItemRoute('abc') },
]);

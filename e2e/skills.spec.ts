import { expect, test } from './support/fixtures';

const ROUTE = { toolId: 'skills', params: { skillId: 'mining' } } as const;

test('the table opens scrolled to the current level', async ({ app }) => {
  await app.open(ROUTE);
  await app.screen.getByLabel('Current level').fill('92');

  await app.screen.getByRole('tab', { name: 'Table' }).click();

  await expect(app.screen.getByText('6,517,253')).toBeInViewport();
});

test('the table continues past level 99 with virtual levels', async ({ app }) => {
  await app.open(ROUTE);
  await app.screen.getByLabel('Current XP').fill('190m');
  await app.screen.getByRole('tab', { name: 'Table' }).click();
  await expect(app.screen.getByText('13,034,431')).toBeInViewport();

  await app.screen.getByRole('checkbox', { name: 'Virtual levels' }).click();

  await expect(app.screen.getByText('188,884,740')).toBeInViewport();
});

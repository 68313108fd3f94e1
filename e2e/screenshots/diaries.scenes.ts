import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const overview = { toolId: 'diaries' } as const;
const tier = { toolId: 'diaries', params: { tierId: 'falador-medium' } } as const;

async function arrange(app: PreviewApp) {
  await app.seedDefaultPlayer('Oak Tree');
  for (let index = 1; index <= 10; index += 1) {
    await app.seedRecord(`player.diary-tasks/oak tree/ardougne-easy-${index}`, true);
  }
  await app.seedRecord('player.diary-tasks/oak tree/falador-medium-2', true);
}

defineScenes('diaries', [
  { name: 'first-use', destination: overview },
  { name: 'overview', destination: overview, arrange },
  {
    name: 'closest',
    destination: overview,
    arrange,
    act: (surface) => surface.getByRole('tab', { name: 'Closest' }).click(),
  },
  {
    name: 'requirements',
    destination: { toolId: 'diaries', params: { tierId: 'varrock-hard' } },
    arrange: (app) => app.seedDefaultPlayer('Iron Birch', 'ironman'),
  },
  {
    name: 'alternatives',
    destination: tier,
    arrange: (app) => app.seedDefaultPlayer('Iron Birch', 'ironman'),
    act: (surface) =>
      surface
        .getByText('Any one of')
        .last()
        .evaluate((element) => element.scrollIntoView()),
  },
  {
    name: 'tasks',
    destination: tier,
    arrange,
    act: (surface) => surface.getByRole('tab', { name: /^Tasks/ }).click(),
  },
  {
    name: 'levels',
    destination: { toolId: 'diaries', params: { view: 'levels' } },
    arrange: (app) => app.seedDefaultPlayer('Hidden Elm'),
  },
]);

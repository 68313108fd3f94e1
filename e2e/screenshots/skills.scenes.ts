import type { PreviewApp } from '../support/PreviewApp';
import { defineScenes } from './defineScenes';

const arrange = (app: PreviewApp) => app.seedDefaultPlayer('Oak Tree');
const prayer = { toolId: 'skills', params: { skillId: 'prayer', targetLevel: '99' } } as const;

defineScenes('skills', [
  { name: 'first-use', destination: { toolId: 'skills' } },
  { name: 'chooser', destination: { toolId: 'skills' }, arrange },
  { name: 'actions', destination: prayer, arrange },
  {
    name: 'locked',
    destination: {
      toolId: 'skills',
      params: { skillId: 'fishing', actionId: 'fishing-raw-shark' },
    },
  },
  {
    name: 'no-match',
    destination: prayer,
    async act(surface, _app, isWindow) {
      if (isWindow) await surface.getByRole('button', { name: /filters and bonuses/ }).click();
      await surface.getByLabel('Search Prayer').fill('zzzz');
    },
  },
  { name: 'kills', destination: { toolId: 'skills', params: { skillId: 'slayer' } }, arrange },
  {
    name: 'table',
    destination: prayer,
    arrange,
    act: (surface) => surface.getByRole('tab', { name: 'Table' }).click(),
  },
]);

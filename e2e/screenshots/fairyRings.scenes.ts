import { seedMap } from '../support/seedMap';
import { defineScenes } from './defineScenes';

const destination = { toolId: 'fairy-rings' } as const;

defineScenes('fairy-rings', [
  {
    name: 'favourites',
    destination,
    async arrange(app) {
      for (const code of ['BJS', 'CIR', 'DKR'])
        await app.seedRecord(`favourite-rings/${code}`, { addedAtMs: 1 });
    },
  },
  {
    name: 'dials',
    destination,
    async act(surface, _app, isWindow) {
      if (isWindow) await surface.getByRole('button', { name: 'Dials' }).click();
      await surface.getByRole('checkbox', { name: 'Dial 1 B' }).click();
      await surface.getByRole('checkbox', { name: 'Dial 2 L' }).click();
    },
  },
  { name: 'search', destination, act: (surface) => surface.getByRole('textbox').fill('zul') },
  { name: 'unassigned', destination, act: (surface) => surface.getByRole('textbox').fill('aip') },
  { name: 'detail', destination: { ...destination, params: { code: 'AJP' } }, arrange: seedMap },
]);

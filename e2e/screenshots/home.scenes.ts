import { defineScenes } from './defineScenes';

defineScenes('home', [
  { name: 'first-use', destination: 'home' },
  {
    name: 'permission',
    destination: 'home',
    act: (surface) => surface.getByRole('switch', { name: 'Overlay' }).click(),
  },
  {
    name: 'switcher',
    destination: { toolId: 'calculator' },
    async act(surface, _app, isWindow) {
      if (isWindow) await surface.getByRole('button', { name: /switch tool/ }).click();
    },
  },
]);

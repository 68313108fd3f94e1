import { defineScenes } from './defineScenes';

function getRoute(name: string, otherName: string, mode = 'normal') {
  return { toolId: 'compare', params: { name, otherName, mode } } as const;
}

defineScenes('compare', [
  {
    name: 'first-use',
    destination: { toolId: 'compare' },
    arrange: (app) => app.seedDefaultPlayer('Oak Tree'),
  },
  {
    name: 'filled',
    destination: getRoute('Iron Birch', 'Hidden Elm'),
    act: (surface) => surface.getByText('wins').waitFor(),
  },
  {
    name: 'one-failed',
    destination: getRoute('Iron Birch', 'Oak Tree', 'ironman'),
    act: (surface) => surface.getByText('Try Normal').waitFor(),
  },
]);

import { defineScenes } from './defineScenes';

const destination = { toolId: 'calculator' } as const;

defineScenes('calculator', [
  { name: 'first-use', destination },
  { name: 'filled', destination: { ...destination, params: { expression: '(2.5m−340k)×12' } } },
  {
    name: 'long-sum',
    destination: { ...destination, params: { expression: '2147483647×13034431+'.repeat(6) + '1' } },
  },
  { name: 'error', destination: { ...destination, params: { expression: '12÷0' } } },
  {
    name: 'history',
    destination,
    arrange: (app) =>
      app.seedRecord('calculator-history/default', {
        entries: [
          { expression: '13034431−6517253', result: 6517178, atMs: 2 },
          { expression: '2.5m÷840', result: 2976.190476190476, atMs: 1 },
        ],
      }),
    act: (surface) => surface.getByRole('button', { name: 'History' }).click(),
  },
]);

import {
  getIndexOnNewRoute,
  getLaterItems,
  getRouteSteps,
  getStepIndex,
  getVariants,
} from '../../../src/tools/quests/guideRoute';

function createSection(stepIds: string[], variant?: string) {
  return {
    id: stepIds.join(),
    title: 'Section',
    variant,
    items: [],
    steps: stepIds.map((id) => ({ id, text: 'Walk.' })),
  };
}

const guide = {
  schemaVersion: 1,
  version: 1,
  records: [
    createSection(['a']),
    createSection(['b'], 'North'),
    createSection(['c', 'd'], 'South'),
    createSection(['e'], 'North'),
    createSection(['f']),
  ],
};

test('lists each variant once', () => {
  expect(getVariants(guide)).toEqual(['North', 'South']);
});

test('a route has the shared sections and those of its variant', () => {
  expect(getRouteSteps(guide, 'South').map(({ step }) => step.id)).toEqual(['a', 'c', 'd', 'f']);
});

test.each([
  ['starts at the first step without a position', undefined, 0],
  ['follows a step id that an update moved', { stepId: 'd', stepIndex: 0 }, 2],
  ['falls back to the index when an update removed the id', { stepId: 'removed', stepIndex: 1 }, 1],
  [
    'falls back to the last step when the guide became shorter',
    { stepId: 'removed', stepIndex: 9 },
    3,
  ],
])('getStepIndex %s', (_title, position, expectedIndex) => {
  expect(getStepIndex(getRouteSteps(guide, 'South'), position)).toBe(expectedIndex);
});

test.each([
  ['starts at the first step without a position', undefined, 0],
  ['stays on a shared step', 'f', 3],
  ['returns to the split from a step of another route', 'e', 1],
])('getIndexOnNewRoute %s', (_title, stepId, expectedIndex) => {
  expect(getIndexOnNewRoute(getRouteSteps(guide, 'South'), stepId)).toBe(expectedIndex);
});

test.each([
  ['subtracts the quantity of the step', 2, [{ name: 'Coins', quantity: 1 }]],
  ['omits an item that the step lists in full', 3, []],
])('getLaterItems %s', (_title, stepQuantity, expectedItems) => {
  const step = { id: 'a', text: 'Pay.', items: [{ name: 'Coins', quantity: stepQuantity }] };
  const section = { ...createSection([]), items: [{ name: 'Coins', quantity: 3 }] };

  expect(getLaterItems({ step, section, isFirstInSection: true })).toEqual(expectedItems);
});

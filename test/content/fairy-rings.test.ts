import content from '../../content/fairy-rings.json';

test('has 55 distinct codes', () => {
  expect(new Set(content.records.map(({ code }) => code)).size).toBe(55);
});

test('only the house ring has no point', () => {
  expect(
    content.records.filter(({ point }) => point === undefined).map(({ code }) => code),
  ).toEqual(['DIQ']);
});

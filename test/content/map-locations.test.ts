import content from '../../content/map-locations.json';

test('ids are unique', () => {
  expect(new Set(content.records.map(({ id }) => id)).size).toBe(content.records.length);
});

import { getElementSchemas } from '../../src/features/content/schemas/contentSchemas';
import { validateContentFile } from '../../src/features/content/validateContentFile';
import { WORLD_BOUNDS } from '../../src/features/map/geometry/mapBounds';
import { BUNDLED_CONTENT } from '../../src/generated/bundledContent';

function loadFile(name) {
  return BUNDLED_CONTENT[name].load();
}

/** Every object in `value`, at any depth. */
function listObjects(value) {
  if (typeof value !== 'object' || value === null) return [];
  return [value, ...Object.values(value).flatMap(listObjects)];
}

describe.each(Object.keys(BUNDLED_CONTENT))('%s', (name) => {
  test('passes the validation of a download', async () => {
    await expect(validateContentFile(name, loadFile(name))).resolves.toBeUndefined();
  });

  // A download may have unknown fields, so a misspelt optional field passes its validation.
  test('has no field that its schemas lack', () => {
    for (const [fieldName, schema] of Object.entries(getElementSchemas(name))) {
      const elements = loadFile(name)[fieldName];
      expect(elements.map((element) => schema.cast(element, { stripUnknown: true }))).toEqual(
        elements,
      );
    }
  });
});

test.each(['quests', 'diaries'])('every quest id in %s belongs to a quest', (name) => {
  const questIds = loadFile('quests').records.map(({ id }) => id);
  const referencedIds = listObjects(loadFile(name)).flatMap(
    ({ questId, parentId }) => questId ?? parentId ?? [],
  );

  expect(questIds).toEqual(expect.arrayContaining(referencedIds));
});

test.each(['clues', 'fairy-rings', 'map-labels', 'map-locations'])(
  'every point in %s is on the map',
  (name) => {
    const { minX, maxX, minY, maxY } = WORLD_BOUNDS;
    const points = listObjects(loadFile(name)).filter((value) => 'x' in value);

    expect(points.filter(({ x, y }) => x < minX || x >= maxX || y < minY || y >= maxY)).toEqual([]);
  },
);

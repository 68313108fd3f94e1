import { ServiceError } from '../../../src/services/ServiceError';
import { detectAccountMode } from '../../../src/tools/hiscores/detectAccountMode';
import { createFakeHiscoresApi, createHiscores } from '../../support/createHiscores';

function createTables(levelByMode) {
  return Object.fromEntries(
    Object.entries(levelByMode).map(([mode, level]) => [`${mode}:a`, createHiscores({ level })]),
  );
}

test.each([
  ['a main', { normal: 50 }, 'normal'],
  ['an ironman', { normal: 50, ironman: 50 }, 'ironman'],
  ['a hardcore ironman', { normal: 50, ironman: 50, hardcore: 50 }, 'hardcore'],
  ['an ultimate ironman', { normal: 50, ironman: 50, ultimate: 50 }, 'ultimate'],
  ['a dead hardcore ironman', { normal: 50, ironman: 50, hardcore: 40 }, 'ironman'],
  ['a former ironman', { normal: 50, ironman: 40 }, 'normal'],
  ['an ironman below the cut-off of the normal table', { ironman: 20 }, 'ironman'],
  ['an unlisted name', {}, null],
])('detects %s', async (_description, levelByMode, expectedMode) => {
  const api = createFakeHiscoresApi(createTables(levelByMode));

  expect(await detectAccountMode(api, 'a')).toBe(expectedMode);
});

test('a timeout of one table is not read as absence from it', async () => {
  const api = createFakeHiscoresApi({
    ...createTables({ normal: 50 }),
    'ironman:a': new ServiceError('timeout', 'Timed out'),
  });

  await expect(detectAccountMode(api, 'a')).rejects.toMatchObject({ kind: 'timeout' });
});

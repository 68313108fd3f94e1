import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { loadSampleArchive } from '../../dev/backend/loadSampleArchive';
import { publishArchive } from '../../scripts/map/publishArchive';
import { REFERENCE_DATA_DIRECTORY } from '../../scripts/projectPaths';
import { createMapApi } from '../../src/adapters/backend/createMapApi';
import { createHttpClient } from '../../src/adapters/http/createHttpClient';
import { fairyRingsContent } from '../../src/features/fairyRings/fairyRings';
import { getArchiveReader } from '../../src/features/map/archiveReader';
import {
  describeFailure,
  getTransferFraction,
} from '../../src/features/map/download/describeTransfer';
import { createMapDownload } from '../../src/features/map/download/mapDownload';
import { LUMBRIDGE } from '../../src/features/map/geometry/mapBounds';
import { getTileAt } from '../../src/features/map/geometry/tiles';
import { createTestRuntime, createTestServices } from '../support/createTestRuntime';
import { describeWithReferenceData } from '../support/describeWithReferenceData';
import { setUpMapServers } from '../support/startMapServer';

const ARCHIVE_SHA256 = '80fdf46182443fc1cd6a2d3f59560549f44983df6ac2bb2698fa40d75e3ed773';
/** 1.2 times the archive's 17,100,427 bytes, rounded up. */
const REQUIRED_BYTES = 20_520_513;
const ZOOMS = [-3, -2, -1, 0, 1, 2];

describeWithReferenceData('the real map archive', () => {
  const startMapServer = setUpMapServers();

  /** Downloads through the backend's routes, then stops the backend. */
  async function downloadMap(capacityBytes = REQUIRED_BYTES) {
    const { app, mapDirectory, origin } = await startMapServer();
    const { version, archive } = await loadSampleArchive();
    await publishArchive(mapDirectory, version, archive);
    const runtime = createTestRuntime(
      createTestServices({ mapApi: createMapApi(createHttpClient('test'), origin) }),
    );
    runtime.services.fileStorage.capacityBytes = capacityBytes;
    const { store, startDownload } = runtime.getSingleton(createMapDownload);
    const fractions: number[] = [];
    store.subscribe(({ transfer }) => transfer && fractions.push(getTransferFraction(transfer)));
    await startDownload();
    await app.close();
    const state = store.getState();
    return {
      runtime,
      state,
      fractions,
      getReader: () => getArchiveReader(runtime, state.installedRelease!),
    };
  }

  test('acceptance 11: too little free space is "Not enough storage"', async () => {
    const { state } = await downloadMap(REQUIRED_BYTES - 1);

    expect(describeFailure(state.transfer!).title).toBe('Not enough storage');
  });

  test('acceptance 11: with space, progress reaches 100% and every zoom level loads offline', async () => {
    const { state, fractions, getReader } = await downloadMap();

    const uris = await Promise.all(
      ZOOMS.map((zoom) => getReader().loadTileUri(getTileAt(LUMBRIDGE, zoom))),
    );
    expect(fractions.at(-1)).toBe(1);
    expect(state.installedRelease?.sha256).toBe(ARCHIVE_SHA256);
    expect(uris).toEqual(ZOOMS.map(() => expect.stringMatching(/^data:image\/webp;base64,UklGR/)));
  });

  test('every surface tile equals its source file', async () => {
    const reader = (await downloadMap()).getReader();
    const matches: boolean[] = [];

    for (const zoom of ZOOMS) {
      const directory = path.join(REFERENCE_DATA_DIRECTORY!, 'world-map/tiles', String(zoom));
      for (const fileName of await readdir(directory)) {
        const [, tileX = 0, tileY = 0] = path.parse(fileName).name.split('_').map(Number);
        const expectedUri = `data:image/webp;base64,${await readFile(path.join(directory, fileName), 'base64')}`;
        matches.push((await reader.loadTileUri({ zoom, tileX, tileY })) === expectedUri);
      }
    }

    expect(matches).toEqual(Array(2014).fill(true));
  });

  test('every fairy ring lies on a tile', async () => {
    const { runtime, getReader } = await downloadMap();
    const codesWithoutTile: string[] = [];

    for (const { code, point } of runtime.getSingleton(fairyRingsContent).records) {
      if (point && (await getReader().loadTileUri(getTileAt(point, 2))) === null)
        codesWithoutTile.push(code);
    }

    expect(codesWithoutTile).toEqual([]);
  });
});

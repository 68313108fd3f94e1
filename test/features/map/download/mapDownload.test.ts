import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createManifest } from '../../../../scripts/map/publishArchive';
import { createMapApi } from '../../../../src/adapters/backend/createMapApi';
import { createHttpClient } from '../../../../src/adapters/http/createHttpClient';
import { describeFailure } from '../../../../src/features/map/download/describeTransfer';
import { createMapDownload } from '../../../../src/features/map/download/mapDownload';
import type { MapApi } from '../../../../src/services/MapApi';
import { ServiceError } from '../../../../src/services/ServiceError';
import {
  createTestRuntime,
  createTestServices,
  type TestServices,
} from '../../../support/createTestRuntime';
import { setUpHttpServers } from '../../../support/startHttpServer';
import {
  createServicesWithMap,
  createTestArchive,
  createTestMapApi,
} from '../../../support/testMap';

const startHttpServer = setUpHttpServers();
const ARCHIVE = createTestArchive('2027-06-01', 3_300_000);
const MANIFEST = createManifest('2027-06-01', ARCHIVE);
const MAP_API = createTestMapApi(ARCHIVE, '2027-06-01');
const CHUNK_BYTES = 1024 * 1024;

/** Each call is a new process on the same device. */
function startApp(services: TestServices, mapApi: MapApi = services.mapApi) {
  return createTestRuntime({ ...services, mapApi }).getSingleton(createMapDownload);
}

function failAfterFirstChunk(
  error: Error = new ServiceError('unreachable', 'No connection'),
): MapApi {
  return {
    ...MAP_API,
    getArchiveChunk: (manifest, offset, length) =>
      offset === 0 ? MAP_API.getArchiveChunk(manifest, offset, length) : Promise.reject(error),
  };
}

async function listStoredDigests({ fileStorage }: TestServices) {
  const contents = await Promise.all(
    fileStorage.listFiles().map(({ name, sizeBytes }) => fileStorage.readRange(name, 0, sizeBytes)),
  );
  return contents.map((bytes) => createHash('sha256').update(bytes).digest('hex'));
}

function getFailure(download: ReturnType<typeof startApp>) {
  const { transfer } = download.store.getState();
  return transfer?.status === 'failed' ? describeFailure(transfer) : null;
}

/** The real adapter against a server that answers archive requests with `sendArchive`. */
async function startBackend(
  sendArchive: (response: ServerResponse, start: number, end: number) => void,
) {
  const origin = await startHttpServer((request: IncomingMessage, response: ServerResponse) => {
    if (request.url === '/map/manifest.json') return void response.end(JSON.stringify(MANIFEST));
    const [start = 0, lastByte = 0] = request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
    sendArchive(response, start, lastByte + 1);
  });
  return createMapApi(createHttpClient('test'), origin);
}

describe('an interrupted download ends with the right digest', () => {
  const offsets = Array.from(
    { length: 20 },
    (_, seed) => createHash('sha256').update(String(seed)).digest().readUInt32BE() % ARCHIVE.length,
  );

  test.each(offsets)('when the connection is lost at byte %d', async (cutOffset) => {
    let isConnectionCut = true;
    const mapApi = await startBackend((response, start, end) => {
      response.writeHead(206, { 'content-length': end - start });
      if (!isConnectionCut || end <= cutOffset) response.end(ARCHIVE.subarray(start, end));
      else response.write(ARCHIVE.subarray(start, cutOffset), () => response.destroy());
    });
    const services = createTestServices({ mapApi });
    const download = startApp(services);
    await download.startDownload();
    expect(download.store.getState().transfer?.status).toBe('failed');

    isConnectionCut = false;
    await download.startDownload();

    expect(await listStoredDigests(services)).toEqual([MANIFEST.sha256]);
    expect(download.store.getState()).toEqual({ installedRelease: MANIFEST, transfer: null });
  });

  test.each(offsets)('when the process is killed while writing byte %d', async (cutOffset) => {
    const services = createTestServices({ mapApi: MAP_API });
    const { fileStorage } = services;
    await new Promise<void>((killProcess) => {
      let writtenBytes = 0;
      async function appendBytes(name: string, bytes: Uint8Array) {
        await fileStorage.appendBytes(name, bytes.subarray(0, cutOffset - writtenBytes));
        writtenBytes += bytes.length;
        if (writtenBytes > cutOffset) await new Promise(() => killProcess());
      }
      void startApp({ ...services, fileStorage: { ...fileStorage, appendBytes } }).startDownload();
    });
    const download = startApp(services);
    expect(download.store.getState().transfer).toEqual({
      status: 'failed',
      bytes: cutOffset,
      totalBytes: ARCHIVE.length,
    });

    await download.startDownload();

    expect(await listStoredDigests(services)).toEqual([MANIFEST.sha256]);
    expect(startApp(services).store.getState().installedRelease?.sha256).toBe(MANIFEST.sha256);
  });
});

describe('free space', () => {
  const requiredBytes = Math.ceil(ARCHIVE.length * 1.2);

  test('one byte less than 1.2 times the size is "Not enough storage", and nothing is written', async () => {
    const services = createTestServices({ mapApi: MAP_API });
    services.fileStorage.capacityBytes = requiredBytes - 1;
    const download = startApp(services);

    await download.startDownload();

    expect(getFailure(download)).toEqual({
      title: 'Not enough storage',
      message: 'Free up 0.1\u00A0MB, then try again.',
    });
    expect(services.fileStorage.listFiles()).toEqual([]);
  });

  test('exactly 1.2 times the size is enough, also for a resumed download', async () => {
    const services = createTestServices({ mapApi: MAP_API });
    services.fileStorage.capacityBytes = requiredBytes;
    await startApp(services, failAfterFirstChunk()).startDownload();

    await startApp(services).startDownload();

    expect(await listStoredDigests(services)).toEqual([MANIFEST.sha256]);
  });

  test('storage that fills up during the download is "Not enough storage"', async () => {
    const services = createTestServices({ mapApi: MAP_API });
    const download = startApp(services);
    download.store.subscribe(({ transfer }) => {
      if (transfer?.bytes) services.fileStorage.capacityBytes = transfer.bytes;
    });

    await download.startDownload();

    expect(getFailure(download)?.title).toBe('Not enough storage');
  });
});

test('a resumed download requests only the missing bytes', async () => {
  const services = createTestServices();
  await startApp(services, failAfterFirstChunk()).startDownload();
  const getArchiveChunk = jest.fn(MAP_API.getArchiveChunk);

  await startApp(services, { ...MAP_API, getArchiveChunk }).startDownload();

  expect(getArchiveChunk.mock.calls.map(([, offset]) => offset / CHUNK_BYTES)).toEqual([1, 2, 3]);
});

test('a partial file of an older release is discarded', async () => {
  const services = createTestServices();
  await startApp(services, failAfterFirstChunk()).startDownload();
  const newerArchive = createTestArchive('2027-09-01');

  await startApp(services, createTestMapApi(newerArchive, '2027-09-01')).startDownload();

  expect(await listStoredDigests(services)).toEqual([
    createManifest('2027-09-01', newerArchive).sha256,
  ]);
});

test('a server that ignores Range restarts the file', async () => {
  const services = createTestServices();
  await startApp(services, failAfterFirstChunk()).startDownload();

  await startApp(services, await startBackend((response) => response.end(ARCHIVE))).startDownload();

  expect(await listStoredDigests(services)).toEqual([MANIFEST.sha256]);
});

test('an HTML page with status 200 fails without touching the partial file', async () => {
  const services = createTestServices();
  await startApp(services, failAfterFirstChunk()).startDownload();
  const download = startApp(
    services,
    await startBackend((response) => response.end('<html>Sign in</html>')),
  );

  await download.startDownload();

  expect(getFailure(download)?.message).toMatch(/couldn’t be read/);
  expect(services.fileStorage.listFiles()).toMatchObject([{ sizeBytes: CHUNK_BYTES }]);
});

test.each([
  ['timeout', /too long/],
  ['rateLimited', /Too many requests/],
  ['unavailable', /having trouble/],
] as const)('an error of kind %s is named as the cause', async (kind, expectedMessage) => {
  const download = startApp(
    createTestServices(),
    failAfterFirstChunk(new ServiceError(kind, kind)),
  );

  await download.startDownload();

  expect(getFailure(download)?.message).toMatch(expectedMessage);
});

test('an update with a wrong digest is discarded, and the old map stays', async () => {
  const services = await createServicesWithMap();
  const oldDigests = await listStoredDigests(services);
  const corruptApi = createTestMapApi(
    ARCHIVE.map((byte, index) => (index === 2_000_000 ? byte ^ 1 : byte)),
  );
  const download = startApp(services, { ...corruptApi, getManifest: MAP_API.getManifest });

  await download.startDownload();

  expect(getFailure(download)?.message).toMatch(/damaged/);
  expect(download.store.getState().installedRelease?.version).toBe('2027-01-01');
  expect(await listStoredDigests(services)).toEqual(oldDigests);
});

test('a finished update removes the old archive', async () => {
  const services = await createServicesWithMap({ mapApi: MAP_API });

  await startApp(services).startDownload();

  expect(await listStoredDigests(services)).toEqual([MANIFEST.sha256]);
});

test('a second press during a download starts no second transfer', async () => {
  const getManifest = jest.fn(MAP_API.getManifest);
  const download = startApp(createTestServices(), { ...MAP_API, getManifest });

  await Promise.all([download.startDownload(), download.startDownload()]);

  expect(getManifest).toHaveBeenCalledTimes(1);
});

test('cancelling removes the partial file, and a late reply writes nothing', async () => {
  const services = createTestServices();
  const secondRequest = Promise.withResolvers<void>();
  const lateReply = Promise.withResolvers<void>();
  const download = startApp(services, {
    ...MAP_API,
    async getArchiveChunk(manifest, offset, length) {
      if (offset > 0) {
        secondRequest.resolve();
        await lateReply.promise;
      }
      return MAP_API.getArchiveChunk(manifest, offset, length);
    },
  });
  void download.startDownload();
  await secondRequest.promise;

  await download.cancelDownload();
  lateReply.resolve();
  await new Promise(setImmediate);

  expect(download.store.getState()).toEqual({ installedRelease: null, transfer: null });
  expect(services.fileStorage.listFiles()).toEqual([]);
});

test('a download that starts right after a cancellation completes', async () => {
  const services = createTestServices({ mapApi: MAP_API });
  const download = startApp(services);

  await Promise.all([
    download.startDownload(),
    download.cancelDownload(),
    download.startDownload(),
  ]);

  expect(await listStoredDigests(services)).toEqual([MANIFEST.sha256]);
});

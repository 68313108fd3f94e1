import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMapDownload } from '../../../src/features/map/download/mapDownload';
import { getMapRoute } from '../../../src/features/map/mapRoute';
import type { MapApi } from '../../../src/services/MapApi';
import { createTestServices } from '../../support/createTestRuntime';
import { renderWindow } from '../../support/renderWindow';
import { createServicesWithMap, createTestArchive, createTestMapApi } from '../../support/testMap';

const ROUTE = { toolId: 'world-map' } as const;
const MAP_API = createTestMapApi(createTestArchive('2027-01-01', 1_500_000));

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** A map API whose chunks arrive only after `releaseChunks()`. */
function createPausedMapApi() {
  const { promise, resolve } = Promise.withResolvers<void>();
  const mapApi: MapApi = {
    ...MAP_API,
    getArchiveChunk: (...request) => promise.then(() => MAP_API.getArchiveChunk(...request)),
  };
  return { mapApi, releaseChunks: resolve };
}

test('acceptance 11: too little free space shows "Not enough storage"', async () => {
  const services = createTestServices({ mapApi: MAP_API });
  services.fileStorage.capacityBytes = 1_700_000;
  await renderWindow(ROUTE, { services });

  await pressButton('Download · 1.5 MB');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});

test('acceptance 11: with space, progress reaches 100% and the map zooms offline', async () => {
  const services = createTestServices({ mapApi: MAP_API, useNativeDriver: true });
  const digestCheck = Promise.withResolvers<void>();
  const { computeSha256 } = services.fileStorage;
  services.fileStorage.computeSha256 = (name) =>
    digestCheck.promise.then(() => computeSha256(name));
  await renderWindow(ROUTE, { services });

  await pressButton('Download · 1.5 MB');
  expect(await screen.findByText(/^100%/)).toBeOnTheScreen();
  await act(() => digestCheck.resolve());
  await act(() => services.isOnline.set(false));
  await pressButton('Zoom in');

  expect(await screen.findByTestId('map-tile-2/50/50')).toBeOnTheScreen();
});

test('offline, the download screen says to connect', async () => {
  const services = createTestServices();
  services.isOnline.set(false);

  await renderWindow(ROUTE, { services });

  expect(await screen.findByText('You’re offline. Connect to download the map.')).toBeOnTheScreen();
});

test('Retry completes a failed download and then shows the route’s pin', async () => {
  const getArchiveChunk = jest.fn(MAP_API.getArchiveChunk).mockRejectedValueOnce(new Error('Lost'));
  const services = createTestServices({ mapApi: { ...MAP_API, getArchiveChunk } });
  await renderWindow(getMapRoute({ x: 3164, y: 3487, plane: 0 }, 'Booth'), { services });
  await pressButton(/^Download/);

  await pressButton('Retry');

  expect(await screen.findByTestId('map-tile-2/49/54')).toBeOnTheScreen();
  expect(screen.getByText('Booth')).toBeOnTheScreen();
});

test('Cancel returns to the offer', async () => {
  await renderWindow(ROUTE, {
    services: createTestServices({ mapApi: createPausedMapApi().mapApi }),
  });
  await pressButton(/^Download/);

  await pressButton('Cancel');

  expect(await screen.findByText('Take the map with you')).toBeOnTheScreen();
});

test('a download continues after its screen closes', async () => {
  const { mapApi, releaseChunks } = createPausedMapApi();
  const { runtime } = await renderWindow(ROUTE, { services: createTestServices({ mapApi }) });
  await pressButton(/^Download/);

  await screen.unmount();
  releaseChunks();

  await waitFor(() =>
    expect(
      runtime.getSingleton(createMapDownload).store.getState().installedRelease,
    ).not.toBeNull(),
  );
});

test('a search result is pinned, and is the first suggestion next time', async () => {
  await renderWindow(ROUTE, { services: await createServicesWithMap() });
  await pressButton('Search the map');
  await fireEvent.changeText(screen.getByLabelText('Search the map'), 'cooks guild');

  await pressButton(/^Cooks' Guild/);
  expect(screen.getByLabelText("Map showing Cooks' Guild")).toBeOnTheScreen();
  await pressButton('Search the map');

  expect(screen.getAllByText(/^(Cooks' Guild|Grand Exchange)$/)[0]).toHaveTextContent(
    "Cooks' Guild",
  );
});

test('switching a layer off removes its badges', async () => {
  await renderWindow(getMapRoute({ x: 3108, y: 3170, plane: 0 }), {
    services: await createServicesWithMap(),
  });
  expect(screen.getByText('DIS')).toBeOnTheScreen();

  await pressButton('Layers');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Fairy rings' }));

  expect(screen.queryByText('DIS')).toBeNull();
});

test('"Back to surface" leaves a dungeon for the ground above it', async () => {
  await renderWindow(getMapRoute({ x: 3164, y: 9887, plane: 0 }), {
    services: await createServicesWithMap(),
  });

  await pressButton('Back to surface');

  expect(await screen.findByTestId('map-tile-2/49/54')).toBeOnTheScreen();
});

test('coordinates off the map show "Spot not found"', async () => {
  await renderWindow({ ...ROUTE, params: { x: 'NaN', y: '5' } });

  expect(screen.getByText('Spot not found')).toBeOnTheScreen();
});

test('an unreadable archive says how to replace it', async () => {
  const services = await createServicesWithMap();
  services.fileStorage.readRange = () => Promise.reject(new Error('I/O error'));

  await renderWindow(ROUTE, { services });

  expect(await screen.findByText(/The map couldn’t be read/)).toBeOnTheScreen();
});

test('the keyboard’s search key pins the best result', async () => {
  await renderWindow(ROUTE, { services: await createServicesWithMap() });
  await pressButton('Search the map');
  await fireEvent.changeText(screen.getByLabelText('Search the map'), 'cooks guild');

  await fireEvent(screen.getByLabelText('Search the map'), 'submitEditing');

  expect(screen.getByLabelText("Map showing Cooks' Guild")).toBeOnTheScreen();
});

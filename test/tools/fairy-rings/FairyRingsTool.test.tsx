import { fireEvent, screen } from '@testing-library/react-native';
import { favouriteRingsCollection } from '../../../src/features/fairyRings/favouriteRings';
import { getCollection } from '../../../src/features/storage/collection';
import type { Runtime } from '../../../src/services/runtime';
import { createTestRuntime } from '../../support/createTestRuntime';
import { renderWindow } from '../../support/renderWindow';
import { createServicesWithMap } from '../../support/testMap';

const ROUTE = { toolId: 'fairy-rings' } as const;

const typeQuery = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Code, place or boss'), text);
const listCodes = () =>
  screen.queryAllByText(/^[A-D][I-L][P-S]$/).map(({ children }) => children[0]);

function starZulrahRing(runtime: Runtime) {
  getCollection(runtime, favouriteRingsCollection).put('BJS', { addedAtMs: 1 });
}

async function dialLetters(letters: string) {
  await fireEvent.press(screen.getByText('Dials'));
  for (const letter of letters) await fireEvent.press(screen.getByText(letter));
}

test('regression: a favourite ring is found by search, once', async () => {
  await renderWindow(ROUTE, { arrange: starZulrahRing });

  await typeQuery('zul');

  expect(listCodes()).toEqual(['BJS']);
});

test('favourites come first before any typing', async () => {
  await renderWindow(ROUTE, { arrange: starZulrahRing });

  expect(listCodes().slice(0, 2)).toEqual(['BJS', 'AIQ']);
});

test('a star survives a restart', async () => {
  const { services } = await renderWindow(ROUTE);

  await fireEvent.press(screen.getByLabelText('Add AIR to favourites'));

  expect(
    getCollection(createTestRuntime(services), favouriteRingsCollection).get('AIR'),
  ).toBeDefined();
});

test('a row names the ring’s requirement', async () => {
  await renderWindow(ROUTE);

  await typeQuery('bjs');

  expect(screen.getByText(/Needs Regicide/)).toBeOnTheScreen();
});

test('the dials narrow the list in any order', async () => {
  await renderWindow(ROUTE);

  await dialLetters('SB');

  expect(listCodes().sort()).toEqual(['BIS', 'BJS', 'BKS', 'BLS']);
});

test('a dialled code without a ring says so', async () => {
  await renderWindow(ROUTE);

  await dialLetters('AIP');

  expect(screen.getByText('AIP leads nowhere')).toBeOnTheScreen();
});

test('the hideout’s sequence is found by name', async () => {
  await renderWindow(ROUTE);

  await typeQuery('resistance');

  expect(screen.getByText('Dial AIR, DLR, DJQ, AJS in order')).toBeOnTheScreen();
});

test('tapping a ring centres the map on it', async () => {
  await renderWindow(ROUTE, { services: await createServicesWithMap() });
  await typeQuery('dis');

  await fireEvent.press(screen.getByText('DIS'));

  expect(await screen.findByTestId('map-tile-2/48/49')).toBeOnTheScreen();
  expect(screen.getByLabelText("Map showing DIS · Wizards' Tower")).toBeOnTheScreen();
});

test('tapping a ring without a map offers the download', async () => {
  await renderWindow(ROUTE);

  await fireEvent.press(screen.getByText('AIQ'));

  expect(
    await screen.findByText('Download it once to see “AIQ · Mudskipper Point”.'),
  ).toBeOnTheScreen();
});

test('the house ring explains that it has no place on the map', async () => {
  await renderWindow(ROUTE);
  await typeQuery('diq');

  await fireEvent.press(screen.getByText('DIQ'));

  expect(screen.getByText('This ring has no fixed place on the map.')).toBeOnTheScreen();
});

test('an unknown code in the route shows "Ring not found"', async () => {
  await renderWindow({ ...ROUTE, params: { code: '<b>' } });

  expect(screen.getByText('Ring not found')).toBeOnTheScreen();
});

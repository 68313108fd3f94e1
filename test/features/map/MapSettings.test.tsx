import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '../../../src/features/AppProviders';
import { MapSettings } from '../../../src/features/map/MapSettings';
import { ToolHostContext, type ToolHost } from '../../../src/host/ToolHost';
import {
  createTestRuntime,
  createTestServices,
  type TestServices,
} from '../../support/createTestRuntime';
import { createServicesWithMap, createTestArchive, createTestMapApi } from '../../support/testMap';

async function renderSettings(services: TestServices, isDeletionConfirmed = true) {
  const host = { isVisible: true, requestConfirmation: async () => isDeletionConfirmed };
  await render(
    <AppProviders runtime={createTestRuntime(services)}>
      <ToolHostContext value={host as unknown as ToolHost}>
        <MapSettings />
      </ToolHostContext>
    </AppProviders>,
  );
}

test('shows the size before the download', async () => {
  await renderSettings(
    createTestServices({ mapApi: createTestMapApi(createTestArchive('1', 2_500_000)) }),
  );

  expect(await screen.findByRole('button', { name: /Download map.*2\.5\sMB/ })).toBeOnTheScreen();
});

test('an update replaces the installed version', async () => {
  const mapApi = createTestMapApi(createTestArchive('2027-06-01'), '2027-06-01');
  await renderSettings(await createServicesWithMap({ mapApi }));

  await fireEvent.press(await screen.findByText(/A newer map is available/));

  expect(await screen.findByText(/Version 2027-06-01/)).toBeOnTheScreen();
  expect(screen.queryByText('Update map')).toBeNull();
});

test('a failed redownload names its cause and keeps the map', async () => {
  await renderSettings(await createServicesWithMap());

  await fireEvent.press(screen.getByText('Redownload map'));

  expect(await screen.findByText(/Couldn’t connect/)).toBeOnTheScreen();
  expect(screen.getByText(/^Downloaded/)).toBeOnTheScreen();
});

test('deleting removes the archive', async () => {
  const services = await createServicesWithMap();
  await renderSettings(services);

  await fireEvent.press(screen.getByText('Delete map'));

  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
  expect(services.fileStorage.listFiles()).toEqual([]);
});

test('a dismissed confirmation keeps the archive', async () => {
  const services = await createServicesWithMap();
  await renderSettings(services, false);

  await fireEvent.press(screen.getByText('Delete map'));

  expect(services.fileStorage.listFiles()).toHaveLength(1);
});

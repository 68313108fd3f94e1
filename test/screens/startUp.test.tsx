import { screen } from '@testing-library/react-native';
import { BUNDLED_CONTENT } from '../../src/generated/bundledContent';
import { TOOLS } from '../../src/tools/toolRegistry';
import { createFilledServices } from '../support/createFilledServices';
import { renderApp } from '../support/renderApp';

const waitForever = () => new Promise(() => undefined);

afterEach(() => jest.restoreAllMocks());

async function renderHome(services = createFilledServices(1)) {
  await renderApp('/', { services });
  expect(await screen.findByRole('button', { name: 'Fairy rings' })).toBeOnTheScreen();
}

test('Home loads no tool’s screens', async () => {
  const loaders = TOOLS.map((tool) => jest.spyOn(tool, 'loadComponent'));
  await renderHome();
  expect(loaders.flatMap((loader) => loader.mock.calls)).toEqual([]);
});

test('Home loads no content file', async () => {
  const loaders = Object.values(BUNDLED_CONTENT).map((file) => jest.spyOn(file, 'load'));
  await renderHome();
  expect(loaders.flatMap((loader) => loader.mock.calls)).toEqual([]);
});

test('Home renders while every request is still pending', async () => {
  const services = createFilledServices(1);
  for (const [name, api] of Object.entries(services)) {
    if (name.endsWith('Api'))
      for (const methodName of Object.keys(api)) api[methodName] = waitForever;
  }

  await renderHome(services);

  expect(screen.getByText('Oak Tree')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/ServiceError';
import { createTestServices } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';
import { renderWindow } from '../../support/renderWindow';

// A query notifies from a timeout, and a real one can fire outside `act`.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const ARTICLES = ['First', 'Second'].map((title) => ({
  url: `https://secure.runescape.com/m=news/${title}?oldschool=1`,
  title,
  summary: `${title} summary`,
  category: 'Community',
  publishedAtMs: Date.UTC(2026, 5, 30),
  imageUrl: null,
}));

function createServices(getArticles = async () => ARTICLES) {
  return createTestServices({ newsApi: { getArticles } });
}

function renderNews(getArticles?) {
  return renderApp('/tools/news', { services: createServices(getArticles) });
}

test('an article has its title, category, date and summary', async () => {
  await renderNews();

  expect(
    await screen.findByLabelText('Unread: First. Community · 30 Jun 2026. First summary'),
  ).toBeOnTheScreen();
});

test('an article opens in the in-app browser', async () => {
  const { services } = await renderNews();

  await fireEvent.press(await screen.findByText('Second'));

  expect(services.system.browserUrls).toEqual([ARTICLES[1].url]);
});

test('in a window, an article opens in the WebView', async () => {
  await renderWindow({ toolId: 'news' }, { services: createServices() });

  await fireEvent.press(await screen.findByText('Second'));

  expect(await screen.findByTestId('web-view')).toHaveProp('url', ARTICLES[1].url);
});

test('opening an article removes only its unread mark', async () => {
  await renderNews();

  await fireEvent.press(await screen.findByText('First'));

  expect(screen.getByLabelText(/^Unread: /)).toHaveTextContent(/Second/);
});

test('Mark all read removes every unread mark', async () => {
  await renderNews();

  await fireEvent.press(await screen.findByText('Mark all read'));

  expect(screen.queryByLabelText(/^Unread: /)).toBeNull();
});

test('offline, the articles stay with their age', async () => {
  const { services } = await renderNews();
  await screen.findByText('First');

  await act(async () => services.isOnline.set(false));

  expect(screen.getByText(/Offline · saved just now/)).toBeOnTheScreen();
});

test('a failure without a cached copy names its cause', async () => {
  await renderNews(() => Promise.reject(new ServiceError('timeout', 'Timed out')));

  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
});

test('an empty feed has an empty state', async () => {
  await renderNews(async () => []);

  expect(await screen.findByText('No news right now')).toBeOnTheScreen();
});

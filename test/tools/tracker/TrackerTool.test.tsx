import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseGainsResponse } from '../../../src/adapters/tracker/parseGainsResponse';
import { ServiceError } from '../../../src/services/ServiceError';
import { createGainsBody } from '../../support/createGainsBody';
import { createTestServices } from '../../support/createTestRuntime';
import { renderApp } from '../../support/renderApp';

const SKILLS = { overall: { xp: [1e6, 1.25e6] }, magic: { xp: [5e5, 7.5e5], level: [66, 70] } };

function createGetGains(body = createGainsBody(SKILLS)) {
  return async (name, period) => ({ name, period, ...parseGainsResponse(body) });
}

function rejectWith(kind, details?) {
  return () => Promise.reject(new ServiceError(kind, kind, details));
}

async function renderTracker(overrides = {}) {
  const trackerApi = {
    getGains: createGetGains(),
    getXpTimeline: async () => [],
    updatePlayer: jest.fn(async () => undefined),
    ...overrides,
  };
  await renderApp('/tools/tracker?name=Oak', { services: createTestServices({ trackerApi }) });
  return trackerApi;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('shows the XP and the levels of a trained skill', async () => {
  await renderTracker();

  expect(await screen.findByText('+250,000 XP')).toBeOnTheScreen();
  expect(screen.getByText('+4 levels')).toBeOnTheScreen();
});

test('lists the skills without a gain on request', async () => {
  const body = createGainsBody({ ...SKILLS, agility: { xp: [5000, 5000] } });
  await renderTracker({ getGains: createGetGains(body) });

  await pressButton('Show 1 other skill');

  expect(screen.getByText('Agility')).toBeOnTheScreen();
});

test('shows boss kills under the name of the boss', async () => {
  const body = createGainsBody(SKILLS, { bosses: { kreearra: [10, 22] } });
  await renderTracker({ getGains: createGetGains(body) });

  expect(await screen.findByRole('button', { name: /Kree'Arra/ })).toHaveTextContent(/\+12 kills/);
});

test('a rank that starts at -1 shows a dash', async () => {
  const body = createGainsBody({ ...SKILLS, magic: { xp: [1, 2], rank: [-1, 900_000] } });
  await renderTracker({ getGains: createGetGains(body) });

  expect(await screen.findByText('Rank change –')).toBeOnTheScreen();
});

test('says when the snapshots cover less than the chosen period', async () => {
  await renderTracker();

  await fireEvent.press(await screen.findByRole('tab', { name: 'Year' }));

  expect(await screen.findByText(/Covers only 7 days of the past year/)).toBeOnTheScreen();
  expect(screen.getByText(/^XP gained since \d+ \w{3}$/)).toBeOnTheScreen();
});

test('a period without snapshots asks for an update', async () => {
  const body = createGainsBody({ overall: { xp: [0, 0] } }, { startsAt: null });
  await renderTracker({ getGains: createGetGains(body) });

  expect(await screen.findByText(/no snapshot from the past week/)).toBeOnTheScreen();
});

test('opening a player sends no update', async () => {
  const trackerApi = await renderTracker();
  await screen.findByText('+250,000 XP');

  expect(trackerApi.updatePlayer).not.toHaveBeenCalled();
});

test('Start tracking updates an untracked player and loads the gains', async () => {
  const trackerApi = await renderTracker({ getGains: rejectWith('notFound') });
  trackerApi.updatePlayer = async () => void (trackerApi.getGains = createGetGains());

  await pressButton('Start tracking');

  expect(await screen.findByText('+250,000 XP')).toBeOnTheScreen();
});

test('the cooldown of the provider disables Update for its duration', async () => {
  const details = { code: 'PLAYER_IS_RATE_LIMITED', retryAfterMs: 42_000 };
  await renderTracker({ updatePlayer: rejectWith('rateLimited', details) });

  await pressButton('Update');

  expect(await screen.findByRole('button', { name: /^Update in 4[12] s$/ })).toBeDisabled();
});

test('Update is available again after the cooldown', async () => {
  await renderTracker();
  await pressButton('Update');
  await screen.findByRole('button', { name: /^Update in/ });

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByRole('button', { name: 'Update' })).toBeEnabled();
});

test('a failed update names its cause and keeps the gains', async () => {
  const details = { code: 'HISCORES_SERVICE_UNAVAILABLE' };
  await renderTracker({ updatePlayer: rejectWith('unavailable', details) });

  await pressButton('Update');

  expect(await screen.findByText(/hiscores are down/)).toBeOnTheScreen();
  expect(screen.getByText('+250,000 XP')).toBeOnTheScreen();
});

test.each(['unreachable', 'timeout', 'rateLimited', 'unavailable', 'malformed'])(
  'a failure of kind %s makes the tracking service unavailable',
  async (kind) => {
    await renderTracker({ getGains: rejectWith(kind) });

    expect(await screen.findByText('Tracking service unavailable')).toBeOnTheScreen();
  },
);

test('a player who opted out gets no retry', async () => {
  await renderTracker({ getGains: rejectWith('rejected', { code: 'PLAYER_OPTED_OUT' }) });

  expect(await screen.findByText('This player has opted out of tracking.')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('a failed chart leaves the gains in place', async () => {
  await renderTracker({ getXpTimeline: rejectWith('timeout') });

  expect(
    await screen.findByText('Chart unavailable. The server took too long to answer.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('+250,000 XP')).toBeOnTheScreen();
});

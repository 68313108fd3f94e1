import { Settings } from 'luxon';
import { formatArticleDate } from '../../../src/tools/news/formatArticleDate';

afterEach(() => {
  Settings.defaultZone = 'system';
});

test('midnight GMT is the same calendar day in New York', () => {
  Settings.defaultZone = 'America/New_York';

  expect(formatArticleDate(Date.UTC(2026, 5, 30))).toBe('30 Jun 2026');
});

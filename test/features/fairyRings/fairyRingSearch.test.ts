import { fairyRingsContent } from '../../../src/features/fairyRings/fairyRings';
import { createFairyRingSearch } from '../../../src/features/fairyRings/fairyRingSearch';
import { createTestRuntime } from '../../support/createTestRuntime';

const runtime = createTestRuntime();
const searchCodes = (query: string) =>
  runtime
    .getSingleton(createFairyRingSearch)(query)
    .map(({ code }) => code);

test.each([
  ['zul', 'BJS'],
  ['zulrah', 'BJS'],
  ['b j s', 'BJS'],
  [' B-J-S ', 'BJS'],
  ['canifis', 'CKS'],
  ['mcgrubors', 'ALS'],
  ['vardorvs', 'BLS'],
  ['poh', 'DIQ'],
  ['ge', 'DKR'],
  ['kq', 'BIQ'],
  ['cox', 'BLS'],
  ['dks', 'DKS'],
  ['slayer tower', 'CKS'],
])('"%s" finds %s first', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('every ring is first for its own code', () => {
  const codes = runtime.getSingleton(fairyRingsContent).records.map(({ code }) => code);

  expect(codes.map((code) => searchCodes(code.toLowerCase())[0])).toEqual(codes);
});

test('a code prefix lists its rings before matching names', () => {
  expect(searchCodes('al')).toEqual(['ALP', 'ALQ', 'ALR', 'ALS', 'CKQ', 'CIS']);
});

test.each(['', '   ', '🍄', 'مرحبا', '(', 'q'.repeat(100_000)])(
  'unusable query %# finds nothing',
  (query) => {
    expect(searchCodes(query)).toEqual([]);
  },
);

import { truncateText } from '../../src/game/truncateText';

test('keeps a text at the limit', () => {
  expect(truncateText('abcd', 4)).toBe('abcd');
});

test('counts the ellipsis towards the limit', () => {
  expect(truncateText('abcde', 4)).toBe('abc…');
});

test('does not split an emoji', () => {
  expect(truncateText('ab🌿cd', 4)).toBe('ab…');
});

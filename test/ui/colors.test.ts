import { COLORS } from '../../src/ui/colors';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'positive', 'negative', 'info', 'violet'];
const PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ['background', 'surface', 'surfaceRaised'].map((fill) => [text, fill]),
  ),
  ['onAccent', 'accent'],
  ['onParchment', 'parchment'],
];

test.each(['dark', 'light'])(
  'all text of the %s theme has a contrast of at least 4.5',
  (colorScheme) => {
    const colors = COLORS[colorScheme];

    expect(PAIRS.filter(([text, fill]) => getContrast(colors[text], colors[fill]) < 4.5)).toEqual(
      [],
    );
  },
);

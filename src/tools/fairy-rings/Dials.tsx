import { memo, type ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { useToolState } from '../../features/storage/toolState';
import { clamp } from '../../game/clamp';
import { useToolHost } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DIAL_LETTERS, toggleDialLetter } from './dialCodes';
import { ringFilterState } from './ringFilter';

/** Two touch targets across. Three regular dials still fit between the gutters of a 320 dp screen. */
const MIN_DIAL_SIZE = { regular: 88, compact: 80 };
const MAX_DIAL_SIZE = 116;
const LETTER_SHIFT_RATIO = 0.045;

interface DialProps {
  name: string;
  size: number;
  letters: (typeof DIAL_LETTERS)[number];
  selectedLetter: string | null;
  onPressLetter: (letter: string) => void;
}

/** Keeps a letter upright, and moves it from the middle of its cell towards the hub. */
function getLetterTransform(clockwiseIndex: number, dialSize: number): TextStyle['transform'] {
  const angle = (clockwiseIndex * Math.PI) / 2;
  const shift = dialSize * LETTER_SHIFT_RATIO;
  return [
    { rotate: '-45deg' },
    { translateX: -Math.sin(angle) * shift },
    { translateY: Math.cos(angle) * shift },
  ];
}

/** A 2 × 2 grid turned by 45°, so that its cells are the top, right, bottom and left quarters. */
function Dial({ name, size, letters, selectedLetter, onPressLetter }: DialProps): ReactNode {
  const styles = useStyles();
  const [top, right, bottom, left] = letters;
  return (
    <View role="group" aria-label={name} style={{ width: size, height: size }}>
      <View style={styles.face}>
        {[
          [top, right],
          [left, bottom],
        ].map((rowLetters) => (
          <View key={rowLetters[0]} style={styles.faceRow}>
            {rowLetters.map((letter) => (
              <Touchable
                key={letter}
                role="checkbox"
                aria-label={`${name} ${letter}`}
                aria-checked={letter === selectedLetter}
                onPress={() => onPressLetter(letter)}
                style={[styles.quarter, letter === selectedLetter && styles.selectedQuarter]}
              >
                <Text
                  variant="figure"
                  color={letter === selectedLetter ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={1.2}
                  style={{
                    transform: getLetterTransform(
                      letters.findIndex((other) => other === letter),
                      size,
                    ),
                  }}
                >
                  {letter}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.overlay, styles.rim]}>
        <View style={styles.hub} />
      </View>
    </View>
  );
}

/** The game's three dials. Each chosen letter narrows the list of rings. */
export const Dials = memo(function Dials({ width }: { width: number }): ReactNode {
  const { device } = useServices();
  const { contentSize, density } = useToolHost();
  const { gutter } = useTheme();
  const styles = useStyles();
  const [{ dials }, setFilter] = useToolState(ringFilterState);
  const fittingSize = Math.min((width - 2 * gutter - 2 * SPACING.sm) / 3, contentSize.height / 3);
  const size = clamp(fittingSize, MIN_DIAL_SIZE[density], MAX_DIAL_SIZE);

  return (
    <View style={styles.dials}>
      {DIAL_LETTERS.map((letters, index) => (
        <Dial
          key={letters[0]}
          name={`Dial ${index + 1}`}
          size={size}
          letters={letters}
          selectedLetter={dials[index] ?? null}
          onPressLetter={(letter) => {
            device.triggerHaptic();
            setFilter({
              query: '',
              isDialling: true,
              dials: toggleDialLetter(dials, index, letter),
            });
          }}
        />
      ))}
    </View>
  );
});

const useStyles = createStylesHook(({ colors, isCompact }) => ({
  dials: {
    flexDirection: 'row',
    justifyContent: isCompact ? 'space-evenly' : 'space-between',
    paddingVertical: SPACING.xs,
  },
  face: {
    flex: 1,
    gap: 1,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
    transform: [{ rotate: '45deg' }],
  },
  faceRow: { flex: 1, flexDirection: 'row', gap: 1 },
  quarter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  selectedQuarter: { backgroundColor: colors.accent },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  rim: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.iconBackground,
  },
  hub: {
    width: isCompact ? 16 : 24,
    height: isCompact ? 16 : 24,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.iconBackground,
    backgroundColor: colors.background,
  },
}));

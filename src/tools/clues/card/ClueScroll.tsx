import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CLUE_TYPE_LABELS, getClueTierLabel } from '../../../features/clues/clueLabels';
import type { Clue } from '../../../game/clue';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../../ui/theme';
import { MapClueDrawing } from '../gallery/MapClueDrawing';

/** A longer text is set smaller, so that the solution stays in view. */
const MAX_LARGE_TEXT_LENGTH = 70;

/** The clue as the game shows it. */
export function ClueScroll({ clue }: { clue: Clue }): ReactNode {
  const styles = useStyles();
  const text =
    clue.type === 'coordinate' ? clue.text?.replace(', ', '\n') : (clue.text ?? clue.region);
  return (
    <View style={styles.parchment}>
      <Text variant="overline" color="onParchment" style={styles.kind}>
        {getClueTierLabel(clue)} · {CLUE_TYPE_LABELS[clue.type]}
      </Text>
      {text ? (
        <Text
          variant="title"
          maxFontSizeMultiplier={1.5}
          color="onParchment"
          style={text.length > MAX_LARGE_TEXT_LENGTH ? styles.longText : styles.text}
        >
          {text}
        </Text>
      ) : null}
      {clue.type === 'map' && <MapClueDrawing clue={clue} style={styles.drawing} fallback={null} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter }) => ({
  parchment: {
    paddingHorizontal: gutter,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.parchment,
  },
  kind: { opacity: 0.75 },
  text: { fontSize: 19, lineHeight: 25 },
  longText: { fontSize: 16, lineHeight: 21 },
  drawing: { width: 150, height: 150, alignSelf: 'center', borderRadius: RADIUS.small },
}));

import { memo, useContext, type ReactNode } from 'react';
import { formatAge } from '../../features/clock/formatAge';
import { useNow } from '../../features/clock/useNow';
import { summarizeNote, type NoteRecord } from '../../features/notes/noteSearch';
import { truncateText } from '../../game/truncateText';
import { useToolHost } from '../../host/ToolHost';
import { HighlightedText, HighlightQueryContext } from '../../ui/HighlightedText';
import { Card, Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** In dp. Less than the mean of any prose, so that an excerpt overflows its lines. */
const MIN_CHARACTER_WIDTH = 4;

/** The part of a row that follows the query. */
function NoteSummary({ record }: { record: NoteRecord }): ReactNode {
  const { contentSize } = useToolHost();
  const { isCompact, gutter } = useTheme();
  const query = useContext(HighlightQueryContext);
  const nowMs = useNow();
  const lineCount = isCompact ? 1 : 2;
  // Each highlighted match is a text node, so the excerpt ends soon after its visible part.
  const textWidth = contentSize.width - 4 * gutter;
  const excerptLength = Math.ceil((lineCount * textWidth) / MIN_CHARACTER_WIDTH);
  const { heading, excerpt } = summarizeNote(record.value, query);
  return (
    <>
      <Row>
        <Fill>
          <Text variant="strong" numberOfLines={lineCount}>
            <HighlightedText text={heading} />
          </Text>
        </Fill>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {formatAge(nowMs - record.updatedAtMs)}
        </Text>
      </Row>
      {excerpt !== '' && (
        <Text variant="small" color="textMuted" numberOfLines={lineCount}>
          <HighlightedText text={truncateText(excerpt, excerptLength)} />
        </Text>
      )}
    </>
  );
}

export const NoteRow = memo(function NoteRow({ record }: { record: NoteRecord }): ReactNode {
  const { navigateToTool } = useToolHost();
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => navigateToTool({ toolId: 'notepad', params: { noteId: record.id } })}
        style={styles.content}
      >
        <NoteSummary record={record} />
      </Touchable>
    </Card>
  );
});

const useStyles = createStylesHook(({ gutter, isCompact, touchSize }) => ({
  card: { marginHorizontal: gutter, marginTop: isCompact ? SPACING.xs : SPACING.sm },
  content: {
    minHeight: touchSize,
    paddingHorizontal: gutter,
    paddingVertical: isCompact ? 6 : SPACING.md,
    justifyContent: 'center',
    gap: isCompact ? 0 : 2,
  },
}));

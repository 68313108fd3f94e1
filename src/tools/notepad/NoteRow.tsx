import { memo, type ReactNode } from 'react';
import { summarizeNote, type NoteRecord } from '../../features/notes/noteSearch';
import { useToolHost } from '../../host/ToolHost';
import { HighlightedText } from '../../ui/HighlightedText';
import { Card, Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface NoteRowProps {
  record: NoteRecord;
  query: string;
  ageLabel: string;
}

export const NoteRow = memo(function NoteRow({ record, query, ageLabel }: NoteRowProps): ReactNode {
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const { heading, excerpt } = summarizeNote(record.value, query);
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => navigateToTool({ toolId: 'notepad', params: { noteId: record.id } })}
        style={styles.content}
      >
        <Row>
          <Fill>
            <Text variant="strong" numberOfLines={isCompact ? 1 : 2}>
              <HighlightedText text={heading} query={query} />
            </Text>
          </Fill>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {ageLabel}
          </Text>
        </Row>
        {excerpt !== '' && (
          <Text variant="small" color="textMuted" numberOfLines={isCompact ? 1 : 2}>
            <HighlightedText text={excerpt} query={query} />
          </Text>
        )}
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

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuideStep } from '../../features/quests/questGuide';
import { formatItem } from '../../features/requirements/ListedItem';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { shouldNumberDetails } from './shouldNumberDetails';

const MAX_INLINE_OPTION_COUNT = 3;
/** As wide as a digit. */
const FIGURE_SPACE = '\u2007';

/** A muted label followed by its text, such as "Bring Pot, Grain". It renders nothing without text. */
export function LabelledLine({ label, text }: { label: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Text variant="small">
      <Text variant="small" color="textMuted">
        {label}
      </Text>{' '}
      {text}
    </Text>
  );
}

/** One row per line, with a hanging indent after its bullet or number. */
function LineList({
  lines,
  isNumbered = false,
}: {
  lines: readonly string[];
  isNumbered?: boolean;
}): ReactNode {
  const digitCount = String(lines.length).length;
  return lines.map((line, index) => (
    <Row key={index} gap={6} style={styles.line}>
      <Text aria-hidden={!isNumbered} variant="small" color="accent" style={styles.marker}>
        {isNumbered ? `${String(index + 1).padStart(digitCount, FIGURE_SPACE)}.` : '•'}
      </Text>
      <Fill>
        <Text variant="small">{line}</Text>
      </Fill>
    </Row>
  ));
}

/** A long list gets one row per option, so that the player can find the one on screen. */
function DialogueOptions({ options }: { options: readonly string[] }): ReactNode {
  const quotedOptions = options.map((option) => `“${option}”`);
  if (options.length <= MAX_INLINE_OPTION_COUNT) {
    return <LabelledLine label="Say" text={quotedOptions.join(' · ')} />;
  }
  return (
    <View style={styles.options}>
      <Text variant="small" color="textMuted">
        Say
      </Text>
      <LineList lines={quotedOptions} />
    </View>
  );
}

/** Everything that a step says: its text, dialogue options, items and further lines. */
export function StepContent({
  step: { text, dialogueOptions = [], items = [], details = [] },
  isCurrent = true,
}: {
  step: GuideStep;
  isCurrent?: boolean;
}): ReactNode {
  return (
    <View style={styles.content}>
      <Text variant={isCurrent ? 'strong' : 'body'}>{text}</Text>
      <DialogueOptions options={dialogueOptions} />
      <LabelledLine label="Items" text={items.map(formatItem).join(', ')} />
      <LineList lines={details} isNumbered={shouldNumberDetails(details)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2 },
  options: { gap: SPACING.xs },
  line: { alignItems: 'flex-start' },
  marker: { fontVariant: ['tabular-nums'] },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuideStep } from '../../features/quests/questGuide';
import { formatItem } from '../../features/requirements/ListedItem';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const MAX_INLINE_OPTION_COUNT = 3;

/** A long list gets one line per option, so that the player can find the one on screen. */
function formatDialogueOptions(options: readonly string[]): string {
  const separator = options.length > MAX_INLINE_OPTION_COUNT ? '\n' : ' · ';
  return options.map((option) => `“${option}”`).join(separator);
}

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
      <LabelledLine label="Say" text={formatDialogueOptions(dialogueOptions)} />
      <LabelledLine label="Items" text={items.map(formatItem).join(', ')} />
      {details.map((detail, index) => (
        <Row key={index} gap={6} style={styles.detail}>
          <Text aria-hidden variant="small" color="accent">
            •
          </Text>
          <Fill>
            <Text variant="small">{detail}</Text>
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: 2 }, detail: { alignItems: 'flex-start' } });

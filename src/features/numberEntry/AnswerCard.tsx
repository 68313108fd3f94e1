import resetIcon from '@iconify-icons/lucide/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Card, Fill, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface AnswerCardProps {
  label: string;
  value: string;
  detail: string;
  /** From 0 to 1. */
  fraction: number;
  /** Null hides the reset button. */
  onReset: (() => void) | null;
  leading?: ReactNode;
}

/** The one large figure of a calculator, with its progress bar. */
export function AnswerCard(props: AnswerCardProps): ReactNode {
  const { label, value, detail, fraction, onReset, leading } = props;
  const { isCompact, gap } = useTheme();
  const Container = isCompact ? View : Card;
  const labelText = (
    <Text variant="small" color="textMuted" numberOfLines={1} style={{ flexShrink: 1 }}>
      {label}
    </Text>
  );
  return (
    <Container style={{ gap }}>
      <Row gap={isCompact ? undefined : gap}>
        {leading}
        <Fill accessible aria-live="polite">
          {!isCompact && labelText}
          <Row style={{ alignItems: 'baseline' }}>
            <Text
              variant="display"
              color="accent"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={{ flexShrink: 1 }}
            >
              {value}
            </Text>
            {isCompact && labelText}
          </Row>
          <Text variant="small">{detail}</Text>
        </Fill>
        {onReset && <IconButton icon={resetIcon} label="Reset" onPress={onReset} />}
      </Row>
      <ProgressBar fraction={fraction} height={isCompact ? 4 : 8} label="Progress" />
    </Container>
  );
}

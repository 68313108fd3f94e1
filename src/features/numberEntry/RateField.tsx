import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Stat } from '../../ui/figures';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { NumberField } from './NumberField';
import type { NumberInput } from './numberInput';

interface RateFieldProps {
  input: NumberInput;
  placeholder: string;
  resultLabel: string;
  result: string;
}

/** A number field beside the figure that is calculated from it. */
export function RateField({ input, placeholder, resultLabel, result }: RateFieldProps): ReactNode {
  const hasStackedLayout = useHasStackedLayout();
  const isTallScreen = useIsTallScreen();
  const fieldStyle = isTallScreen ? styles.narrowField : styles.field;
  return (
    <Row gap={SPACING.sm} style={[styles.row, hasStackedLayout && styles.wrappedRow]}>
      <NumberField
        input={input}
        placeholder={placeholder}
        style={hasStackedLayout ? styles.fullWidthField : fieldStyle}
      />
      <Stat label={resultLabel} value={result} color="accent" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  wrappedRow: { flexWrap: 'wrap' },
  field: { flex: 1 },
  // Beside a figure of flex 1, it lines up with the level fields above.
  narrowField: { flex: 2 / 3 },
  fullWidthField: { width: '100%' },
});

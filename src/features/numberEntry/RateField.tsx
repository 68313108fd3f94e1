import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useHasStackedLayout } from '../../ui/adaptiveLayout';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { NumberField } from './NumberField';
import type { NumberInput } from './numberInput';

interface RateFieldProps {
  input: NumberInput;
  placeholder: string;
  resultLabel: string;
  result: string;
}

interface ResultProps {
  label: string;
  value: string;
}

/** A figure with the text styles of a window's number field. */
function WindowResult({ label, value }: ResultProps): ReactNode {
  return (
    <Fill accessible>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <Text variant="strong" color="accent" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Fill>
  );
}

/** A figure with the label style and the height of a full-screen text field. */
function FieldResult({ label, value }: ResultProps): ReactNode {
  const { touchSize } = useTheme();
  return (
    <Fill accessible style={styles.result}>
      <Text variant="smallStrong" color="textMuted">
        {label}
      </Text>
      <View style={[styles.resultValue, { minHeight: touchSize }]}>
        <Text variant="figure" color="accent" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
    </Fill>
  );
}

/** A number field beside the figure that is calculated from it. */
export function RateField({ input, placeholder, resultLabel, result }: RateFieldProps): ReactNode {
  const { isCompact } = useTheme();
  const hasStackedLayout = useHasStackedLayout();
  const isTallScreen = useIsTallScreen();
  const fieldStyle = isTallScreen ? styles.narrowField : styles.field;
  return (
    <Row
      gap={SPACING.sm}
      style={[!isCompact && styles.topAlignedRow, hasStackedLayout && styles.wrappedRow]}
    >
      <NumberField
        input={input}
        placeholder={placeholder}
        style={hasStackedLayout ? styles.fullWidthField : fieldStyle}
      />
      {isCompact ? (
        <WindowResult label={resultLabel} value={result} />
      ) : (
        <FieldResult label={resultLabel} value={result} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  topAlignedRow: { alignItems: 'flex-start' },
  result: { gap: SPACING.xs },
  resultValue: { justifyContent: 'center' },
  wrappedRow: { flexWrap: 'wrap' },
  field: { flex: 1 },
  // Beside a figure of flex 1, it lines up with the level fields above.
  narrowField: { flex: 2 / 3 },
  fullWidthField: { width: '100%' },
});

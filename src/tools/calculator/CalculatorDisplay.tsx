import type { ReactNode } from 'react';
import { formatQuantity } from '../../game/quantity';
import { Fill } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formatExpression, formatResult } from './calculation';

const MIN_ABBREVIATED_RESULT = 10_000;
/** Android ellipsizes the head of a single line only, so a wrapped sum is shortened here. */
const MAX_WRAPPED_LENGTH = 90;

interface CalculatorDisplayProps {
  expression: string;
  result: number | null;
  errorMessage: string | null;
  isSubmitted: boolean;
  /** Wraps the sum and adds the result's short form. */
  isTall: boolean;
}

export function CalculatorDisplay({
  expression,
  result,
  errorMessage,
  isSubmitted,
  isTall,
}: CalculatorDisplayProps): ReactNode {
  const hasShortForm = result !== null && Math.abs(result) >= MIN_ABBREVIATED_RESULT;
  const fullText = formatExpression(expression) || 'Try 2.5m − 340k';
  const isShortened = isTall && fullText.length > MAX_WRAPPED_LENGTH;
  // Beside a wide keypad, a taller display would push the last row of keys out of view.
  const maxFontScale = isTall ? undefined : 1;
  return (
    <Fill>
      <Text
        variant={isTall ? 'body' : 'small'}
        color="textMuted"
        align="right"
        numberOfLines={isTall ? undefined : 1}
        maxFontSizeMultiplier={maxFontScale ?? 1.3}
        ellipsizeMode="head"
      >
        {isShortened ? `…${fullText.slice(-MAX_WRAPPED_LENGTH)}` : fullText}
      </Text>
      {errorMessage === null ? (
        <Text
          testID="calculator-result"
          aria-live="polite"
          variant="display"
          color={isSubmitted ? 'accent' : 'text'}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScale}
        >
          {formatResult(result ?? 0)}
        </Text>
      ) : (
        <Text role="alert" variant={isTall ? 'figure' : 'strong'} color="negative" align="right">
          {errorMessage}
        </Text>
      )}
      {isTall && (
        <Text color="textMuted" align="right">
          {hasShortForm ? `≈ ${formatQuantity(result)}` : ' '}
        </Text>
      )}
    </Fill>
  );
}

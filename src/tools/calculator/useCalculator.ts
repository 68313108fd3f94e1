import { useDocument } from '../../features/storage/storageHooks';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { calculate, getContinuation } from './calculation';
import { addHistoryEntry, calculatorHistoryDocument } from './calculatorHistory';
import { editExpression, EQUALS_KEY, isContinuationKey } from './editExpression';

export const calculatorState = defineToolState({
  expression: '',
  /** True after "=", until the next key. */
  isSubmitted: false,
  isHistoryOpen: false,
});

interface Calculator {
  expression: string;
  result: number | null;
  errorMessage: string | null;
  isSubmitted: boolean;
  pressKey: (key: string) => void;
}

export function useCalculator(): Calculator {
  const [{ expression, isSubmitted }, setState] = useToolState(calculatorState);
  const [{ entries }, updateHistory] = useDocument(calculatorHistoryDocument);
  const { result, error } = calculate(expression);

  function submitExpression(): void {
    if (expression === '') return;
    setState({ isSubmitted: true });
    if (result === null) return;
    updateHistory({ entries: addHistoryEntry(entries, { expression, result, atMs: Date.now() }) });
  }

  function getExpressionToEdit(key: string): string {
    if (!isSubmitted || result === null) return expression;
    return isContinuationKey(key) ? getContinuation(expression, result) : '';
  }

  function pressKey(key: string): void {
    if (key === EQUALS_KEY) submitExpression();
    else
      setState({ expression: editExpression(getExpressionToEdit(key), key), isSubmitted: false });
  }

  // While the player types, "12+" is not an error yet: it shows the result so far.
  if (error?.kind === 'incomplete' && !isSubmitted) {
    const partialResult = calculate(expression.replace(/[+−×÷(]+$/, '')).result;
    return { expression, result: partialResult, errorMessage: null, isSubmitted, pressKey };
  }
  return { expression, result, errorMessage: error?.message ?? null, isSubmitted, pressKey };
}

import historyIcon from '@iconify-icons/lucide/history';
import { Fragment, type ReactNode } from 'react';
import { useDocument } from '../../features/storage/storageHooks';
import { useToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Card, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ScrollBody } from '../../ui/Screen';
import { formatExpression, formatResult, toExpression } from './calculation';
import { calculatorHistoryDocument, type HistoryEntry } from './calculatorHistory';
import { calculatorState } from './useCalculator';

export function HistoryList(): ReactNode {
  const { requestConfirmation } = useToolHost();
  const [{ entries }, updateHistory] = useDocument(calculatorHistoryDocument);
  const [{ expression }, setState] = useToolState(calculatorState);

  /** Supplies the missing operand of the current sum, or else replaces the sum. */
  function reuseEntry(entry: HistoryEntry): void {
    const isOperandMissing = /[+−×÷(]$/.test(expression);
    setState({
      expression: isOperandMissing ? expression + toExpression(entry.result) : entry.expression,
      isSubmitted: false,
      isHistoryOpen: false,
    });
  }

  async function clearHistory(): Promise<void> {
    const request = { title: 'Clear the history?', confirmLabel: 'Clear', isDestructive: true };
    if (await requestConfirmation(request)) updateHistory({ entries: [] });
  }

  if (entries.length === 0) {
    return (
      <ScrollBody>
        <EmptyState icon={historyIcon} title="No sums yet" message="Press = to keep a sum here." />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <Card isPadded={false}>
        {entries.map((entry, index) => (
          <Fragment key={entry.expression}>
            {index > 0 && <Divider />}
            <ListRow
              title={formatResult(entry.result)}
              subtitle={formatExpression(entry.expression)}
              onPress={() => reuseEntry(entry)}
            />
          </Fragment>
        ))}
      </Card>
      <Button variant="text" label="Clear history" onPress={() => void clearHistory()} />
    </ScrollBody>
  );
}

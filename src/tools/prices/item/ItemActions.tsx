import bookOpenIcon from '@iconify-icons/lucide/book-open';
import timerIcon from '@iconify-icons/lucide/timer';
import type { ReactNode } from 'react';
import { useStartTimer } from '../../../features/timers/useStartTimer';
import { getWikiItemUrl } from '../../../game/wikiUrls';
import { useToolHost } from '../../../host/ToolHost';
import type { Item } from '../../../services/PricesApi';
import { Button } from '../../../ui/Button';

const BUY_LIMIT_PERIOD_SECONDS = 4 * 60 * 60;

export function BuyLimitTimerButton({ item }: { item: Item }): ReactNode {
  const startTimer = useStartTimer();
  const timer = { name: `Buy limit: ${item.name}`, durationSeconds: BUY_LIMIT_PERIOD_SECONDS };
  return (
    <Button
      variant="secondary"
      icon={timerIcon}
      label="Start 4 h buy-limit timer"
      onPress={() => startTimer(timer)}
    />
  );
}

export function WikiButton({ item }: { item: Item }): ReactNode {
  const { openUrl } = useToolHost();
  return (
    <Button
      variant="secondary"
      icon={bookOpenIcon}
      label="Open on the wiki"
      onPress={() => openUrl(getWikiItemUrl(item.id, item.name))}
    />
  );
}

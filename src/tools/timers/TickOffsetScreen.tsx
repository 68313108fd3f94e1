import minusIcon from '@iconify-icons/lucide/minus';
import plusIcon from '@iconify-icons/lucide/plus';
import sproutIcon from '@iconify-icons/lucide/sprout';
import type { ReactNode } from 'react';
import { useNow } from '../../features/clock/useNow';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import {
  getCropReadyAtMs,
  getOffsetForSeenTick,
  MAX_TICK_OFFSET_MINUTES,
} from '../../game/growthTicks';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Card, Fill, Row } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { formatClockTime } from './timerLabels';
import { useTickOffset } from './useTickOffset';

const HERB_TICK_MINUTES = 20;
const TREE_TICK_MINUTES = 40;

export function TickOffsetScreen(): ReactNode {
  const { requestChoice, showToast } = useToolHost();
  const [offsetMinutes, setOffsetMinutes] = useTickOffset();
  const nowMs = useNow();
  useToolHeader({ title: 'Tick offset' });
  const nextTickTimes = [1, 2, 3].map((tickCount) =>
    formatClockTime(
      getCropReadyAtMs({ tickMinutes: HERB_TICK_MINUTES, tickCount }, nowMs, offsetMinutes),
    ),
  );

  async function calibrateOffset(): Promise<void> {
    const seenAtMs = Date.now();
    const tickMinutes = await requestChoice({
      title: 'What just grew?',
      options: [
        { value: TREE_TICK_MINUTES, label: 'A tree', description: 'Exact for every crop' },
        {
          value: HERB_TICK_MINUTES,
          label: 'A herb or bush',
          description: 'Trees may still be 20 minutes off',
        },
      ],
    });
    if (tickMinutes === null) return;
    const seenOffsetMinutes = getOffsetForSeenTick(tickMinutes, seenAtMs, offsetMinutes);
    if (seenOffsetMinutes !== null) setOffsetMinutes(seenOffsetMinutes);
    else showToast({ message: 'No account has a tick now. Tap the moment the crop changes.' });
  }

  return (
    <Screen>
      <ScrollBody>
        <Card>
          <Row>
            <IconButton
              icon={minusIcon}
              label="Decrease offset"
              color="accent"
              disabled={offsetMinutes === 0}
              onPress={() => setOffsetMinutes(offsetMinutes - 1)}
            />
            <Fill>
              <Text variant="display" align="center" aria-live="polite" maxFontSizeMultiplier={1.3}>
                {offsetMinutes} min
              </Text>
            </Fill>
            <IconButton
              icon={plusIcon}
              label="Increase offset"
              color="accent"
              disabled={offsetMinutes === MAX_TICK_OFFSET_MINUTES}
              onPress={() => setOffsetMinutes(offsetMinutes + 1)}
            />
          </Row>
          <Text variant="small" color="textMuted" align="center">
            Herbs next grow at {nextTickTimes.join(', ')}
          </Text>
        </Card>
        <Text align="center">Watch a patch and tap as it changes.</Text>
        <Button icon={sproutIcon} label="A crop just grew" onPress={() => void calibrateOffset()} />
        <Text variant="small" color="textMuted">
          Crops grow on a shared clock, and each account runs up to {MAX_TICK_OFFSET_MINUTES}{' '}
          minutes ahead of it. You can also enter RuneLite’s farming tick offset. It applies to the
          timers that you start from now on.
        </Text>
        <PlayerPicker />
      </ScrollBody>
    </Screen>
  );
}

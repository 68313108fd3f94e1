import hourglassIcon from '@iconify-icons/game-icons/hourglass';
import sproutIcon from '@iconify-icons/game-icons/sprout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameIcon } from '../../features/icons/GameIcon';
import type { GrowthCycle } from '../../game/growthTicks';
import { RADIUS } from '../../ui/theme';

export interface TimerIconProps {
  preset: { itemId?: number | null; metricId?: string; growth?: GrowthCycle | null } | null;
  size: number;
}

/** The sprite of a preset on a round plate, or an hourglass. */
export function TimerIcon({ preset, size }: TimerIconProps): ReactNode {
  return (
    <View style={styles.disc}>
      <GameIcon
        kind={preset?.metricId ? 'metrics' : 'items'}
        id={preset?.metricId ?? preset?.itemId ?? null}
        fallbackIcon={preset?.growth ? sproutIcon : hourglassIcon}
        size={size}
      />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: RADIUS.pill, overflow: 'hidden' } });

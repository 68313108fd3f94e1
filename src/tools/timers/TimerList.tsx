import hourglassIcon from '@iconify-icons/game-icons/hourglass';
import plusIcon from '@iconify-icons/lucide/plus';
import sproutIcon from '@iconify-icons/lucide/sprout';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../features/storage/storageHooks';
import { timersCollection } from '../../features/timers/timersCollection';
import { useToolHost } from '../../host/ToolHost';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row, SectionHeading } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen, ScrollBody } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { AlertBanner } from './AlertBanner';
import { TimerIcon } from './TimerIcon';
import { getTickIntervalMs } from './timerLabels';
import { sortTimers, type TimerRecord } from './timerOrder';
import { TimerRow } from './TimerRow';
import { useQuickPresets, useStartPreset } from './usePresets';
import { useTimerClock } from './useTimerClock';

const QuickPresets = memo(function QuickPresets(): ReactNode {
  const startPreset = useStartPreset();
  const { isCompact } = useTheme();
  const presets = useQuickPresets();
  return (
    // A started preset moves to the front, and the new key scrolls there.
    <ChipRow key={presets[0]?.id}>
      {presets.map((preset) => (
        <Chip
          key={preset.id}
          label={preset.name}
          leading={<TimerIcon preset={preset} size={isCompact ? 20 : 24} />}
          onPress={() => startPreset(preset)}
        />
      ))}
    </ChipRow>
  );
});

function TimerRows({ records }: { records: readonly TimerRecord[] }): ReactNode {
  const nowMs = useTimerClock(
    records.map(({ value }) => value),
    getTickIntervalMs,
  );
  return (
    <ListBody
      data={sortTimers(records, nowMs)}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={AlertBanner}
      renderItem={({ item }) => <TimerRow timerId={item.id} timer={item.value} nowMs={nowMs} />}
      contentContainerStyle={styles.listContent}
    />
  );
}

export function TimerList(): ReactNode {
  const { navigateToTool } = useToolHost();
  const { gutter } = useTheme();
  const records = useRecords(timersCollection);
  const hasFooter = useIsTallScreen();
  const presetsAction = {
    label: 'Presets',
    icon: sproutIcon,
    onPress: () => navigateToTool({ toolId: 'timers', params: { view: 'presets' } }),
  };
  const newTimerAction = {
    label: 'New timer',
    icon: plusIcon,
    onPress: () => navigateToTool({ toolId: 'timers', params: { view: 'new' } }),
  };

  const header = hasFooter ? (
    <>
      <SectionHeading title="Tap to start" />
      <QuickPresets />
    </>
  ) : (
    <Row gap={0}>
      <Fill style={{ paddingRight: gutter }}>
        <QuickPresets />
      </Fill>
      <IconButton {...presetsAction} color="accent" />
      <IconButton {...newTimerAction} color="accent" />
    </Row>
  );
  const footer = (
    <Row style={styles.buttonRow}>
      <Button {...presetsAction} variant="secondary" style={styles.button} />
      <Button {...newTimerAction} style={styles.button} />
    </Row>
  );
  return (
    <Screen header={header} footer={hasFooter && footer}>
      {records.length > 0 ? (
        <TimerRows records={records} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={hourglassIcon}
            title="No timers yet"
            message="Tap a preset above, or make your own timer. It alerts you even while you play."
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%' },
  listContent: { paddingTop: 2 },
});

import hourglassIcon from '@iconify-icons/game-icons/hourglass';
import type { ReactNode } from 'react';
import { useContent } from '../../features/content/content';
import { useRecord } from '../../features/storage/storageHooks';
import { useRetainedRecord } from '../../features/storage/useRetainedRecord';
import { timerPresetsContent } from '../../features/timers/timerPresets';
import { timersCollection } from '../../features/timers/timersCollection';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { PresetDetail } from './PresetDetail';
import { PresetList } from './PresetList';
import { TickOffsetScreen } from './TickOffsetScreen';
import { TimerDetail } from './TimerDetail';
import { TimerEditor } from './TimerEditor';
import { TimerList } from './TimerList';

function NotFound({ title }: { title: string }): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  return (
    <ScrollBody>
      <EmptyState
        icon={hourglassIcon}
        title={title}
        action={{ label: 'Show all timers', onPress: navigateToToolRoot }}
      />
    </ScrollBody>
  );
}

function TimerRoute({ timerId, isEditing }: { timerId: string; isEditing: boolean }): ReactNode {
  const [timer, retainTimer] = useRetainedRecord(useRecord(timersCollection, timerId));
  if (timer === undefined) return <NotFound title="This timer no longer exists" />;
  if (isEditing) return <TimerEditor record={{ id: timerId, value: timer }} />;
  return <TimerDetail timerId={timerId} timer={timer} onBeforeDelete={retainTimer} />;
}

function PresetRoute({ presetId }: { presetId: string }): ReactNode {
  const preset = useContent(timerPresetsContent).records.find(({ id }) => id === presetId);
  return preset ? <PresetDetail preset={preset} /> : <NotFound title="Preset not found" />;
}

export function TimersTool({
  params: { timerId, presetId, view },
}: ToolProps<'timers'>): ReactNode {
  if (timerId !== undefined) return <TimerRoute timerId={timerId} isEditing={view === 'edit'} />;
  if (presetId !== undefined) return <PresetRoute presetId={presetId} />;
  if (view === 'new') return <TimerEditor />;
  if (view === 'presets') return <PresetList />;
  if (view === 'tick-offset') return <TickOffsetScreen />;
  return <TimerList />;
}

import bookmarkletIcon from '@iconify-icons/game-icons/bookmarklet';
import type { ReactNode } from 'react';
import { useContent } from '../../features/content/content';
import { diariesContent } from '../../features/diaries/diaries';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { DiaryOverview } from './DiaryOverview';
import { LevelsScreen } from './LevelsScreen';
import { TierScreen } from './TierScreen';

export function DiariesTool({ params }: ToolProps<'diaries'>): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const { records: tiers } = useContent(diariesContent);
  if (params.view === 'levels') return <LevelsScreen />;
  if (params.tierId === undefined) return <DiaryOverview />;

  const tier = tiers.find(({ id }) => id === params.tierId);
  if (tier !== undefined) return <TierScreen tier={tier} />;
  return (
    <EmptyState
      icon={bookmarkletIcon}
      title="Diary not found"
      message="This link doesn’t match a diary tier."
      action={{ label: 'All diaries', onPress: navigateToToolRoot }}
    />
  );
}

import type { ReactNode } from 'react';
import { useDocument } from '../features/storage/storageHooks';
import { truncateText } from '../game/truncateText';
import type { ToolRoute } from '../host/toolRoutes';
import { ToolIcon } from '../tools/ToolIcon';
import { getTool } from '../tools/toolRegistry';
import { Chip, ChipRow } from '../ui/Chip';
import { recentResultsDocument } from './recentResults';

const MAX_LABEL_LENGTH = 26;

export function RecentResultChips({
  onOpenRoute,
}: {
  onOpenRoute: (route: ToolRoute) => void;
}): ReactNode {
  const [{ results }] = useDocument(recentResultsDocument);
  if (results.length === 0) return null;
  return (
    <ChipRow>
      {results.map(({ title, route }, index) => (
        <Chip
          key={index}
          label={truncateText(title, MAX_LABEL_LENGTH)}
          leading={<ToolIcon tool={getTool(route.toolId)} size={16} />}
          onPress={() => onOpenRoute(route)}
        />
      ))}
    </ChipRow>
  );
}

import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';

export function GuideCredit({ hasSteps }: { hasSteps: boolean }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      Based on facts from Quest Helper and the OSRS Wiki.
      {hasSteps && ' The steps were not checked in the game.'}
    </Text>
  );
}

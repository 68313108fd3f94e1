import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';

export function GuideCredit(): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      Based on facts from Quest Helper and the OSRS Wiki. The steps were not checked in the game.
    </Text>
  );
}

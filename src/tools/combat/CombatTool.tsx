import type { ReactNode } from 'react';
import { AnswerCard } from '../../features/numberEntry/AnswerCard';
import { NumberForm } from '../../features/numberEntry/NumberForm';
import { useDefaultPlayer } from '../../features/player/defaultPlayer';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { LevelFieldGrid } from '../../features/skills/LevelFieldGrid';
import { Screen, ScrollBody } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { describeCombat } from './describeCombat';
import { HiscoresFailureBanner } from './HiscoresFailureBanner';
import { NextCombatLevel } from './NextCombatLevel';
import { useCombatForm } from './useCombatForm';

export function CombatTool(): ReactNode {
  const { isCompact } = useTheme();
  // A window has room for only the answer and the fields.
  const isPickerFirst = useDefaultPlayer() === null && !isCompact;
  const form = useCombatForm();
  const { levelText, detail, fraction } = describeCombat(form);
  const exactLevels = form.isLowerBound ? null : form.levels;

  return (
    <NumberForm inputs={form.fields.map(({ input }) => input)} answer={`Combat: ${levelText}`}>
      <Screen>
        <ScrollBody>
          {isPickerFirst && <PlayerPicker />}
          <AnswerCard
            label={form.isHypothetical ? 'With your changes' : 'Combat level'}
            value={levelText}
            detail={detail}
            fraction={fraction}
            onReset={form.resetLevels}
          />
          <HiscoresFailureBanner />
          <LevelFieldGrid fields={form.fields} />
          {exactLevels && <NextCombatLevel levels={exactLevels} />}
          {!isPickerFirst && <PlayerPicker />}
        </ScrollBody>
      </Screen>
    </NumberForm>
  );
}

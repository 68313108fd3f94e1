import type { ReactNode } from 'react';
import { AnswerCard } from '../../features/numberEntry/AnswerCard';
import { NumberForm } from '../../features/numberEntry/NumberForm';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { LevelFieldGrid } from '../../features/skills/LevelFieldGrid';
import { Screen, ScrollBody } from '../../ui/Screen';
import { describeCombat } from './describeCombat';
import { NextCombatLevel } from './NextCombatLevel';
import { useCombatForm } from './useCombatForm';

export function CombatTool(): ReactNode {
  const form = useCombatForm();
  const { levelText, detail, fraction } = describeCombat(form);
  const exactLevels = form.isLowerBound ? null : form.levels;

  return (
    <NumberForm inputs={form.fields.map(({ input }) => input)} answer={`Combat: ${levelText}`}>
      <Screen>
        <ScrollBody>
          <AnswerCard
            label={form.isHypothetical ? 'With your changes' : 'Combat level'}
            value={levelText}
            detail={detail}
            fraction={fraction}
            onReset={form.resetLevels}
          />
          <LevelFieldGrid fields={form.fields} />
          {exactLevels && <NextCombatLevel levels={exactLevels} />}
          <PlayerPicker />
        </ScrollBody>
      </Screen>
    </NumberForm>
  );
}

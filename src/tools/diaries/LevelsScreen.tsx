import type { ReactNode } from 'react';
import { NumberForm } from '../../features/numberEntry/NumberForm';
import { parseNumberInput } from '../../features/numberEntry/numberInput';
import { useNumberDrafts } from '../../features/numberEntry/useNumberDrafts';
import { usePlayerRecords } from '../../features/player/playerCollection';
import { PlayerPicker } from '../../features/player/PlayerPicker';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { createLevelInput, getLevelRange } from '../../features/skills/createLevelInput';
import { LevelFieldGrid } from '../../features/skills/LevelFieldGrid';
import { typedLevelsCollection } from '../../features/skills/typedLevels';
import { SKILL_GRID_ORDER, type SkillId } from '../../game/skills';
import { useToolHeader } from '../../host/useToolHeader';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';

function describeFields(fieldCount: number, hasHiscores: boolean): string {
  if (fieldCount === 0) return 'All of your levels come from the hiscores.';
  return hasHiscores
    ? 'The hiscores don’t list these levels. What you type is saved and used until they do.'
    : 'These levels are saved as you type, and used until the hiscores list them.';
}

/** Lets the player type the levels that the hiscores lack. Each valid level is saved as it is typed. */
export function LevelsScreen(): ReactNode {
  const { skills: hiscoresSkills, query } = usePlayerProfile();
  const typedLevels = usePlayerRecords(typedLevelsCollection);
  const { drafts, updateDrafts } = useNumberDrafts('levels');
  useToolHeader({ title: 'Your levels' });

  function changeLevel(skillId: SkillId, text: string): void {
    updateDrafts({ [skillId]: text });
    const { value } = parseNumberInput(text, getLevelRange(skillId));
    if (value === null) typedLevels.remove(skillId);
    else typedLevels.put(skillId, value);
  }

  const fields = SKILL_GRID_ORDER.filter((id) => hiscoresSkills[id] === undefined).map(
    (skillId) => {
      const text = drafts[skillId] ?? String(typedLevels.values.get(skillId) ?? '');
      return {
        skillId,
        input: createLevelInput(skillId, text, (newText) => changeLevel(skillId, newText)),
      };
    },
  );
  const knownCount = fields.filter(({ input }) => input.value !== null).length;

  return (
    <NumberForm
      inputs={fields.map(({ input }) => input)}
      answer={`${knownCount} of ${fields.length} saved`}
    >
      <Screen>
        <ScrollBody>
          <Text variant="small" color="textMuted">
            {describeFields(fields.length, query.data !== undefined)}
          </Text>
          <LevelFieldGrid fields={fields} />
          <PlayerPicker />
        </ScrollBody>
      </Screen>
    </NumberForm>
  );
}

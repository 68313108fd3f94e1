import { useNumberDrafts } from '../../features/numberEntry/useNumberDrafts';
import { useDefaultPlayer } from '../../features/player/defaultPlayer';
import { createLevelInput } from '../../features/skills/createLevelInput';
import type { LevelField } from '../../features/skills/LevelFieldGrid';
import { useKnownSkills } from '../../features/skills/useKnownSkills';
import { COMBAT_SKILL_IDS, type CombatLevels } from '../../game/combatLevel';
import { getMinimumLevel } from '../../game/skills';

export interface CombatForm {
  fields: LevelField[];
  /** An empty field counts as the skill's minimum level. Null while a field is invalid. */
  levels: CombatLevels | null;
  /** True while a field is empty. */
  isLowerBound: boolean;
  /** Restores the prefilled levels. Null while nothing is typed. */
  resetLevels: (() => void) | null;
}

export function useCombatForm(): CombatForm {
  const hasPlayer = useDefaultPlayer() !== null;
  const skills = useKnownSkills();
  const { drafts, updateDrafts, clearDrafts } = useNumberDrafts('combat');

  const fields = COMBAT_SKILL_IDS.map((skillId) => {
    const prefilledLevel = skills[skillId]?.level ?? (hasPlayer ? '' : getMinimumLevel(skillId));
    const input = createLevelInput(skillId, drafts[skillId] ?? String(prefilledLevel), (text) =>
      updateDrafts({ [skillId]: text }),
    );
    return { skillId, input };
  });
  const levels = Object.fromEntries(
    fields.map(({ skillId, input }) => [skillId, input.value ?? getMinimumLevel(skillId)]),
  ) as CombatLevels;

  return {
    fields,
    levels: fields.some(({ input }) => input.error !== null) ? null : levels,
    isLowerBound: fields.some(({ input }) => input.value === null),
    resetLevels: Object.keys(drafts).length > 0 ? clearDrafts : null,
  };
}

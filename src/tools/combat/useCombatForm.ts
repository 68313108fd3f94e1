import { parseNumberInput } from '../../features/numberEntry/numberInput';
import { useNumberDrafts } from '../../features/numberEntry/useNumberDrafts';
import { usePlayerRecords } from '../../features/player/playerCollection';
import { usePlayerProfile } from '../../features/player/usePlayerProfile';
import { createLevelInput, getLevelRange } from '../../features/skills/createLevelInput';
import type { LevelField } from '../../features/skills/LevelFieldGrid';
import { useKnownSkills } from '../../features/skills/useKnownSkills';
import { COMBAT_SKILL_IDS, type CombatLevels, type CombatSkillId } from '../../game/combatLevel';
import { getMinimumLevel } from '../../game/skills';
import { combatLevelEditsCollection, getEditedLevel } from './combatLevelEdits';

export interface CombatForm {
  fields: LevelField[];
  /** An empty field counts as the skill's minimum level. Null while a field is invalid. */
  levels: CombatLevels | null;
  /** True while a field is empty. */
  isLowerBound: boolean;
  /** True while the field of a skill that the loaded hiscores withhold is empty. */
  hasWithheldLevel: boolean;
  /** True while a field differs from the player's known level. */
  isHypothetical: boolean;
  /** Restores the prefilled levels. Null while nothing is typed. */
  resetLevels: (() => void) | null;
}

export function useCombatForm(): CombatForm {
  const { player, skills: hiscoresSkills, query } = usePlayerProfile();
  const hasPlayer = player !== null;
  const skills = useKnownSkills();
  const { drafts, updateDrafts, clearDrafts } = useNumberDrafts('combat');
  const edits = usePlayerRecords(combatLevelEditsCollection);

  function getTypedText(skillId: CombatSkillId): string | undefined {
    const edit = edits.values.get(skillId);
    const editedLevel = getEditedLevel(edit, skills[skillId]?.level);
    // The text expires with its edit, unless it was typed while the hiscores were still loading.
    if (edit?.knownLevel && editedLevel === undefined) return undefined;
    return drafts[skillId] ?? editedLevel?.toString();
  }

  function changeLevel(skillId: CombatSkillId, text: string): void {
    updateDrafts({ [skillId]: text });
    const { value } = parseNumberInput(text, getLevelRange(skillId));
    if (value === null) edits.remove(skillId);
    else edits.put(skillId, { level: value, knownLevel: skills[skillId]?.level ?? null });
  }

  function resetLevels(): void {
    clearDrafts();
    for (const skillId of edits.values.keys()) edits.remove(skillId);
  }

  const fields = COMBAT_SKILL_IDS.map((skillId) => {
    const prefilledLevel = skills[skillId]?.level ?? (hasPlayer ? '' : getMinimumLevel(skillId));
    const text = getTypedText(skillId) ?? String(prefilledLevel);
    const input = createLevelInput(skillId, text, (newText) => changeLevel(skillId, newText));
    return { skillId, input };
  });
  const levels = Object.fromEntries(
    fields.map(({ skillId, input }) => [skillId, input.value ?? getMinimumLevel(skillId)]),
  ) as CombatLevels;

  return {
    fields,
    levels: fields.some(({ input }) => input.error !== null) ? null : levels,
    isLowerBound: fields.some(({ input }) => input.value === null),
    hasWithheldLevel:
      query.data !== undefined &&
      fields.some(({ skillId, input }) => input.value === null && !(skillId in hiscoresSkills)),
    isHypothetical: fields.some(
      ({ skillId, input }) => skillId in skills && input.value !== skills[skillId]?.level,
    ),
    resetLevels: COMBAT_SKILL_IDS.some((id) => getTypedText(id) !== undefined) ? resetLevels : null,
  };
}

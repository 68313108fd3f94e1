import { MAX_LEVEL } from '../../game/experience';
import { getMinimumLevel, getSkillName, type SkillId } from '../../game/skills';
import { createNumberInput, type NumberInput, type NumberRange } from '../numberEntry/numberInput';

export function getLevelRange(skillId: SkillId): NumberRange {
  return { min: getMinimumLevel(skillId), max: MAX_LEVEL, isInteger: true };
}

/** The input for the real level of a skill, labelled with the skill's name. */
export function createLevelInput(
  skillId: SkillId,
  text: string,
  onChangeText: (text: string) => void,
): NumberInput {
  return createNumberInput({
    label: getSkillName(skillId),
    range: getLevelRange(skillId),
    text,
    onChangeText,
  });
}

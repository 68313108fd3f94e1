import { number, object, string } from 'yup';
import { MAX_TODO_TEXT_LENGTH, MIN_TARGET_LEVEL } from '../../features/todos/todoCollections';
import type { TodoInput } from '../../features/todos/todoList';
import { MAX_VIRTUAL_LEVEL } from '../../game/experience';
import { parseQuantity } from '../../game/quantity';
import { isSkillId, type SkillId } from '../../game/skills';
import { validateForm, type FormValidation } from '../../ui/validateForm';

export interface TodoDraft {
  text: string;
  skillId: SkillId | null;
  targetLevelText: string;
}

const LEVEL_MESSAGE = `Enter a level from ${MIN_TARGET_LEVEL} to ${MAX_VIRTUAL_LEVEL}.`;

/** The abbreviations and spellings that players type. */
const SKILL_ALIASES = new Map<string, SkillId>([
  ['att', 'attack'],
  ['atk', 'attack'],
  ['str', 'strength'],
  ['def', 'defence'],
  ['defense', 'defence'],
  ['hp', 'hitpoints'],
  ['range', 'ranged'],
  ['mage', 'magic'],
  ['pray', 'prayer'],
  ['agi', 'agility'],
  ['rc', 'runecraft'],
  ['runecrafting', 'runecraft'],
  ['wc', 'woodcutting'],
  ['fm', 'firemaking'],
  ['con', 'construction'],
]);

const formSchema = object({
  text: string()
    .required('Enter what you want to do.')
    .max(MAX_TODO_TEXT_LENGTH, `Use at most ${MAX_TODO_TEXT_LENGTH} characters.`),
  targetLevel: number()
    .typeError(LEVEL_MESSAGE)
    .integer(LEVEL_MESSAGE)
    .min(MIN_TARGET_LEVEL, LEVEL_MESSAGE)
    .max(MAX_VIRTUAL_LEVEL, LEVEL_MESSAGE)
    .nullable()
    .defined(),
});

/** A target level without a skill is ignored. */
export function validateTodoDraft({
  text,
  skillId,
  targetLevelText,
}: TodoDraft): FormValidation<TodoInput> {
  const hasTarget = skillId !== null && targetLevelText.trim() !== '';
  const values = {
    text: text.replace(/\s+/g, ' ').trim(),
    targetLevel: hasTarget ? (parseQuantity(targetLevelText) ?? NaN) : null,
  };
  const { input, errors } = validateForm(formSchema, values);
  return { input: input && { ...input, skillId }, errors };
}

/** A text that is only a level and a skill, such as "Get 70 agility", becomes a level goal. */
export function validateQuickTodo(text: string): FormValidation<TodoInput> {
  const [, targetLevelText = '', skillName = ''] =
    /^(?:get |reach )?(?:level |lvl )?(\d{1,3}) ([a-z]+)$/.exec(text.trim().toLowerCase()) ?? [];
  const skillId = isSkillId(skillName) ? skillName : SKILL_ALIASES.get(skillName);
  const goal = skillId ? validateTodoDraft({ text, skillId, targetLevelText }) : null;
  return goal?.input ? goal : validateTodoDraft({ text, skillId: null, targetLevelText: '' });
}

import { createTextSearch, type TextSearch } from '../../features/search/textSearch';
import { skillActionsContent, type SkillAction } from '../../features/skills/skillActions';
import type { SkillId } from '../../game/skills';
import { useSingleton, type Runtime } from '../../services/runtime';

interface ActionsOfSkill {
  actions: SkillAction[];
  searchActions: TextSearch<SkillAction>;
}

function createActionsLookup(runtime: Runtime): (skillId: SkillId) => ActionsOfSkill {
  const { records } = runtime.getSingleton(skillActionsContent);
  const entriesBySkillId: Partial<Record<SkillId, ActionsOfSkill>> = {};

  function createEntry(skillId: SkillId): ActionsOfSkill {
    const actions = records.filter((action) => action.skillId === skillId);
    return { actions, searchActions: createTextSearch(actions, ({ name }) => ({ name })) };
  }
  return (skillId) => (entriesBySkillId[skillId] ??= createEntry(skillId));
}

/** One skill's actions and their search, whose index outlives the screen. */
export function useActionsOfSkill(skillId: SkillId): ActionsOfSkill {
  return useSingleton(createActionsLookup)(skillId);
}

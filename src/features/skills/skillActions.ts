import type { SkillId } from '../../game/skills';
import type { Runtime } from '../../services/runtime';
import { defineContent, type ContentFile } from '../content/content';
import { createTextSearch, type TextSearch } from '../search/textSearch';

export interface SkillAction {
  id: string;
  skillId: SkillId;
  name: string;
  level: number;
  /** Before any bonus. */
  xp: number;
  isMembers: boolean;
  /** The action's icon. Spells have none. */
  itemId?: number;
  /** The bonuses that apply to this action. */
  bonusIds?: string[];
}

export interface SkillBonus {
  id: string;
  skillId: SkillId;
  name: string;
  multiplier: number;
  /** The bonuses that can be active together with this one. The relation is symmetric. */
  stacksWith: string[];
}

export const skillActionsContent = defineContent<
  ContentFile<SkillAction> & { bonuses: SkillBonus[] }
>('skill-actions');

/** Searches the actions of all skills. */
export function createSkillActionSearch(runtime: Runtime): TextSearch<SkillAction> {
  return createTextSearch(runtime.getSingleton(skillActionsContent).records, (action) => ({
    name: action.name,
    keywords: action.skillId,
  }));
}

import type { ToolId } from '../host/toolRoutes';
import type { ColorName } from '../ui/colors';
import { calculatorDescriptor } from './calculator/descriptor';
import { cluesDescriptor } from './clues/descriptor';
import { combatDescriptor } from './combat/descriptor';
import { compareDescriptor } from './compare/descriptor';
import { diariesDescriptor } from './diaries/descriptor';
import { fairyRingsDescriptor } from './fairy-rings/descriptor';
import { hiscoresDescriptor } from './hiscores/descriptor';
import { newsDescriptor } from './news/descriptor';
import { notepadDescriptor } from './notepad/descriptor';
import { pricesDescriptor } from './prices/descriptor';
import { questsDescriptor } from './quests/descriptor';
import { skillsDescriptor } from './skills/descriptor';
import { timersDescriptor } from './timers/descriptor';
import { todoDescriptor } from './todo/descriptor';
import { trackerDescriptor } from './tracker/descriptor';
import { wikiDescriptor } from './wiki/descriptor';
import { worldMapDescriptor } from './world-map/descriptor';
import { xpDescriptor } from './xp/descriptor';
import type { ToolDescriptor, ToolGroupId } from './ToolDescriptor';

export const TOOL_GROUPS: Record<ToolGroupId, { title: string; color: ColorName }> = {
  account: { title: 'Account', color: 'accent' },
  adventure: { title: 'Adventure', color: 'positive' },
  calculators: { title: 'Calculators', color: 'info' },
  everyday: { title: 'Everyday', color: 'violet' },
};

/** In the order of Home. The grid, the routes and the tool switcher all derive from it. */
const TOOLS_BY_ID: { [Id in ToolId]: ToolDescriptor<Id> } = {
  hiscores: hiscoresDescriptor,
  compare: compareDescriptor,
  tracker: trackerDescriptor,
  prices: pricesDescriptor,
  clues: cluesDescriptor,
  quests: questsDescriptor,
  'fairy-rings': fairyRingsDescriptor,
  'world-map': worldMapDescriptor,
  combat: combatDescriptor,
  xp: xpDescriptor,
  skills: skillsDescriptor,
  diaries: diariesDescriptor,
  timers: timersDescriptor,
  todo: todoDescriptor,
  notepad: notepadDescriptor,
  calculator: calculatorDescriptor,
  wiki: wikiDescriptor,
  news: newsDescriptor,
};

export const TOOLS = Object.values(TOOLS_BY_ID) as ToolDescriptor[];

export function getTool(toolId: ToolId): ToolDescriptor {
  return TOOLS_BY_ID[toolId];
}

export function isToolId(value: unknown): value is ToolId {
  return typeof value === 'string' && Object.hasOwn(TOOLS_BY_ID, value);
}

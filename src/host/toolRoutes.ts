/**
 * The names of each tool's route parameters. Every parameter is an optional string, because the
 * full-screen host keeps it in a URL. A deep link can set any value, so a tool validates what it
 * reads, and a route never changes stored data by itself. `view` selects a secondary screen.
 */
interface ToolParamNames {
  hiscores: 'name' | 'mode' | 'view';
  compare: 'name' | 'otherName' | 'mode';
  tracker: 'name' | 'mode';
  prices: 'itemId' | 'view';
  clues: 'clueId' | 'view';
  quests: 'questId' | 'view';
  'fairy-rings': 'code' | 'view';
  'world-map': 'x' | 'y' | 'plane' | 'label' | 'view';
  combat: 'view';
  xp: 'skillId' | 'view';
  skills: 'skillId' | 'targetLevel' | 'actionId' | 'view';
  diaries: 'tierId' | 'view';
  timers: 'timerId' | 'presetId' | 'view';
  todo: 'todoId' | 'view';
  notepad: 'noteId';
  calculator: 'expression';
  wiki: 'url' | 'visitId';
  news: never;
}

export type ToolId = keyof ToolParamNames;

export type ToolParams<Id extends ToolId> = Partial<Record<ToolParamNames[Id], string>>;

export interface ToolProps<Id extends ToolId> {
  params: ToolParams<Id>;
}

export type ToolRoute = { [Id in ToolId]: { toolId: Id; params?: ToolParams<Id> } }[ToolId];

/** A screen of the full app. */
export type AppDestination = ToolRoute | 'home' | 'overlay' | 'settings' | 'upgrade';

/** Whether `route` is the first screen of its tool. */
export function isRootRoute(route: ToolRoute): boolean {
  return Object.values(route.params ?? {}).every((value) => value === undefined);
}

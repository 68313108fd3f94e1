/** In hiscores order. */
export const SKILL_IDS = [
  'attack',
  'defence',
  'strength',
  'hitpoints',
  'ranged',
  'prayer',
  'magic',
  'cooking',
  'woodcutting',
  'fletching',
  'fishing',
  'firemaking',
  'crafting',
  'smithing',
  'mining',
  'herblore',
  'agility',
  'thieving',
  'slayer',
  'farming',
  'runecraft',
  'hunter',
  'construction',
  'sailing',
] as const;

export type SkillId = (typeof SKILL_IDS)[number];

/** The game's skills tab, row by row in three columns. */
export const SKILL_GRID_ORDER: readonly SkillId[] = [
  'attack',
  'hitpoints',
  'mining',
  'strength',
  'agility',
  'smithing',
  'defence',
  'herblore',
  'fishing',
  'ranged',
  'thieving',
  'cooking',
  'prayer',
  'crafting',
  'firemaking',
  'magic',
  'fletching',
  'woodcutting',
  'runecraft',
  'slayer',
  'farming',
  'construction',
  'hunter',
  'sailing',
];

export function isSkillId(value: unknown): value is SkillId {
  return SKILL_IDS.includes(value as SkillId);
}

/** Also accepts `overall`, and the id of a skill that a later game update adds. */
export function getSkillName(skillId: string): string {
  return skillId.charAt(0).toUpperCase() + skillId.slice(1);
}

/** The level of a new account. */
export function getMinimumLevel(skillId: SkillId): number {
  return skillId === 'hitpoints' ? 10 : 1;
}

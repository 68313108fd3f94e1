import type { Clue, ClueEnemy, ClueItem } from '../../../game/clue';
import { formatNumber } from '../../../game/quantity';
import { getSkillName } from '../../../game/skills';
import type { ClueFact } from './ClueFact';

const SPADE: ClueItem = { name: 'Spade', usage: 'bring', itemId: 952 };

const USAGE_LABELS: Record<ClueItem['usage'], string> = {
  bring: 'Bring with you',
  equip: 'Equip',
  unequip: 'Unequip',
  recommended: 'Recommended',
};

function createItemFact({ name, usage, itemId, quantity, note }: ClueItem): ClueFact {
  return {
    icon: usage === 'unequip' ? { symbol: 'emptySlot' } : { itemId },
    title: quantity === undefined ? name : `${name} × ${formatNumber(quantity)}`,
    detail: note ?? USAGE_LABELS[usage],
    compactDetail: note ?? (usage === 'recommended' ? USAGE_LABELS[usage] : undefined),
  };
}

function describeEnemy({ name, count, combatLevel }: ClueEnemy): string {
  const label = count > 1 ? `${count} ${name}s` : name;
  return combatLevel === undefined ? label : `${label} (level ${combatLevel})`;
}

/** What the player does on arrival or first: the emotes, and the kill for a key. */
export function listActionFacts({ emotes, keyDrop }: Clue): ClueFact[] {
  const facts: ClueFact[] = [];
  if (emotes) {
    const detail = emotes.length > 1 ? 'Do the second emote when Uri appears' : 'Emote';
    facts.push({ icon: { symbol: 'emote' }, title: emotes.join(', then '), detail });
  }
  if (keyDrop) {
    const { monster, locationName, point } = keyDrop;
    facts.push({
      icon: { symbol: 'key' },
      title: `Kill for the key: ${monster}`,
      detail: locationName,
      compactDetail: locationName,
      point,
    });
  }
  return facts;
}

/** Items, equipment and skill levels. */
export function listRequirementFacts({ action, items = [], skillLevels = [] }: Clue): ClueFact[] {
  return [
    ...(action === 'dig' ? [SPADE, ...items] : items).map(createItemFact),
    ...skillLevels.map(({ skillId, level }) => ({
      icon: { skillId },
      title: `${level} ${getSkillName(skillId)}`,
      detail: 'Level needed',
    })),
  ];
}

export function listEnemyFacts({ action, possibleEnemies }: Clue): ClueFact[] {
  if (possibleEnemies === undefined) return [];
  return [
    {
      icon: { symbol: 'enemy' },
      title: possibleEnemies.map(describeEnemy).join(' or '),
      detail: action === 'emote' ? 'Attacks after the emote' : 'Attacks when you dig',
    },
  ];
}

import type { Clue, ClueLocation } from '../../../game/clue';
import type { ClueFact } from './ClueFact';

function createLocationFact({ name, detail, point }: ClueLocation, remark?: string): ClueFact {
  const details = [detail, remark].filter((text) => text !== undefined).join(' · ') || undefined;
  return {
    icon: { symbol: 'location' },
    title: name,
    detail: details,
    compactDetail: details,
    point,
  };
}

export function listLocationFacts({ location, otherLocations = [], stashUnit }: Clue): ClueFact[] {
  const facts = [
    ...(location ? [createLocationFact(location)] : []),
    ...otherLocations.map(({ condition, wildernessLevel, ...otherLocation }) =>
      createLocationFact(
        otherLocation,
        wildernessLevel ? `${condition} · Wilderness level ${wildernessLevel}` : condition,
      ),
    ),
  ];
  if (stashUnit) {
    const { disguise, point } = stashUnit;
    const detail = disguise && `Looks like a ${disguise}`;
    facts.push({ icon: { symbol: 'stash' }, title: 'STASH unit', detail, point });
  }
  return facts;
}

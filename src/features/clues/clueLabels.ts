import type { Clue, ClueTier, ClueType } from '../../game/clue';
import { formatClueCoordinates, parseClueCoordinates } from '../../game/clueCoordinates';

export const CLUE_TIER_LABELS: Record<ClueTier, string> = {
  beginner: 'Beginner',
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
  elite: 'Elite',
  master: 'Master',
  quest: 'Quest',
};

export const CLUE_TYPE_LABELS: Record<ClueType, string> = {
  anagram: 'Anagram',
  cipher: 'Cipher',
  coordinate: 'Coordinate',
  cryptic: 'Cryptic',
  emote: 'Emote',
  map: 'Map',
  faloTheBard: 'Riddle',
  music: 'Music',
  fairyRing: 'Fairy ring',
  skillChallenge: 'Skill challenge',
  hotCold: 'Hot-cold',
  hotColdLocation: 'Hot-cold spot',
};

/** What identifies a clue in a list: its text, with coordinates abbreviated, or else its type. */
export function getClueTitle({ text, type }: Clue): string {
  if (text === undefined) return type === 'map' ? 'Map clue' : CLUE_TYPE_LABELS[type];
  const coordinates = parseClueCoordinates(text);
  return coordinates ? formatClueCoordinates(coordinates) : text;
}

export function getClueTierLabel({ tier, additionalTiers = [] }: Clue): string {
  return [tier, ...additionalTiers].map((clueTier) => CLUE_TIER_LABELS[clueTier]).join(' or ');
}

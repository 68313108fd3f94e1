import type { ClueType } from '../../game/clue';
import { normalizeSearchText } from './normalizeSearchText';

/** The scrolls mix both spellings, so queries and clue texts are both converted. */
const BRITISH_SPELLINGS: Record<string, string> = {
  armor: 'armour',
  center: 'centre',
  color: 'colour',
  defense: 'defence',
  favor: 'favour',
  gray: 'grey',
  harbor: 'harbour',
  honor: 'honour',
  jewelry: 'jewellery',
  miter: 'mitre',
  neighbor: 'neighbour',
  saber: 'sabre',
  scepter: 'sceptre',
  specter: 'spectre',
  sulfur: 'sulphur',
  theater: 'theatre',
  traveler: 'traveller',
};
const AMERICAN_SPELLING_PATTERN = new RegExp(Object.keys(BRITISH_SPELLINGS).join('|'), 'g');

/** The fixed words before a scroll's own text, normalised. */
export const LEAD_INS: readonly { type: ClueType; text: string }[] = [
  { type: 'anagram', text: 'this anagram reveals who to speak to next' },
  { type: 'anagram', text: 'the anagram reveals who to speak to next' },
  { type: 'cipher', text: 'the cipher reveals who to speak to next' },
  { type: 'music', text: 'id like to hear some music' },
  { type: 'faloTheBard', text: 'okay here goes' },
  { type: 'faloTheBard', text: 'here goes' },
];

export function normalizeClueText(text: string): string {
  return normalizeSearchText(text).replace(
    AMERICAN_SPELLING_PATTERN,
    (spelling) => BRITISH_SPELLINGS[spelling] ?? spelling,
  );
}

export function removeLeadIn(normalizedText: string): string {
  const leadIn = LEAD_INS.find(({ text }) => normalizedText.startsWith(`${text} `));
  return leadIn ? normalizedText.slice(leadIn.text.length + 1) : normalizedText;
}

export function removeSpaces(normalizedText: string): string {
  return normalizedText.replaceAll(' ', '');
}

/** The initials of `text`, with a hyphenated word as two words and as one. */
export function getInitials(text: string): string[] {
  const variants = text.includes('-') ? [text, text.replaceAll('-', '')] : [text];
  return variants.map((variant) =>
    normalizeSearchText(variant)
      .split(' ')
      .map((word) => word.charAt(0))
      .join(''),
  );
}

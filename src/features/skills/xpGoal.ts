import { getLevelForXp, getXpForLevel, MAX_VIRTUAL_LEVEL, MAX_XP } from '../../game/experience';
import { formatNumber } from '../../game/quantity';
import { createNumberInput, type NumberInput } from '../numberEntry/numberInput';
import type { NumberDrafts } from '../numberEntry/useNumberDrafts';

const LEVEL_RANGE = { min: 1, max: MAX_VIRTUAL_LEVEL, isInteger: true };
const XP_RANGE = { min: 0, max: MAX_XP };

/** One amount of XP with two inputs. Typing into either one updates the other. */
interface XpPoint {
  /** Null while the amount is unknown, or the typed text is empty or invalid. */
  xp: number | null;
  levelInput: NumberInput;
  xpInput: NumberInput;
}

export interface XpGoal {
  current: XpPoint;
  target: XpPoint;
  /** Null unless both points are known; 0 when the target is reached. */
  remainingXp: number | null;
  /** Where the progress starts: the current level for a target up to the next level, otherwise 0. */
  startXp: number;
  /** The progress from `startXp` to the target, from 0 to 1. */
  fraction: number;
  inputs: NumberInput[];
}

interface XpGoalSource {
  knownXp: number | null;
  /** The default is the next level. */
  targetLevel?: number;
  drafts: NumberDrafts;
  updateDrafts: (changes: NumberDrafts) => void;
}

function createXpPoint(
  name: 'Current' | 'Target',
  defaultXp: number | null,
  { drafts, updateDrafts }: XpGoalSource,
): XpPoint {
  const levelLabel = `${name} level`;
  const xpLabel = `${name} XP`;
  const createLevelInput = (text: string): NumberInput =>
    createNumberInput({
      label: levelLabel,
      range: LEVEL_RANGE,
      text,
      onChangeText: (newText) => updateDrafts({ [levelLabel]: newText, [xpLabel]: undefined }),
    });
  const createXpInput = (text: string): NumberInput =>
    createNumberInput({
      label: xpLabel,
      range: XP_RANGE,
      text,
      onChangeText: (newText) => updateDrafts({ [xpLabel]: newText, [levelLabel]: undefined }),
    });
  const formatXp = (xp: number | null): string => (xp === null ? '' : formatNumber(xp));

  const levelDraft = drafts[levelLabel];
  if (levelDraft !== undefined) {
    const levelInput = createLevelInput(levelDraft);
    const xp = levelInput.value === null ? null : getXpForLevel(levelInput.value);
    return { xp, levelInput, xpInput: createXpInput(formatXp(xp)) };
  }
  const xpInput = createXpInput(drafts[xpLabel] ?? formatXp(defaultXp));
  const xp = xpInput.value;
  return { xp, xpInput, levelInput: createLevelInput(xp === null ? '' : `${getLevelForXp(xp)}`) };
}

function getNextLevelXp(xp: number): number {
  const level = getLevelForXp(xp);
  return level === MAX_VIRTUAL_LEVEL ? MAX_XP : getXpForLevel(level + 1);
}

function getDefaultTargetXp(currentXp: number | null, targetLevel?: number): number | null {
  if (targetLevel !== undefined) return getXpForLevel(targetLevel);
  return currentXp === null ? null : getNextLevelXp(currentXp);
}

export function createXpGoal(source: XpGoalSource): XpGoal {
  const current = createXpPoint('Current', source.knownXp, source);
  const target = createXpPoint(
    'Target',
    getDefaultTargetXp(current.xp, source.targetLevel),
    source,
  );
  const inputs = [current.levelInput, current.xpInput, target.levelInput, target.xpInput];
  if (current.xp === null || target.xp === null) {
    return { current, target, inputs, remainingXp: null, startXp: 0, fraction: 0 };
  }
  const remainingXp = Math.max(target.xp - current.xp, 0);
  const startXp =
    target.xp <= getNextLevelXp(current.xp) ? getXpForLevel(getLevelForXp(current.xp)) : 0;
  const fraction = remainingXp === 0 ? 1 : (current.xp - startXp) / (target.xp - startXp);
  return { current, target, inputs, remainingXp, startXp, fraction };
}

/** Returns `undefined` unless `text` is a level from 1 to 126. */
export function parseTargetLevel(text: string | undefined): number | undefined {
  const level = Number(text);
  return Number.isInteger(level) && level >= 1 && level <= MAX_VIRTUAL_LEVEL ? level : undefined;
}

/** One line for the goal's state: the XP left, or what is still to be typed. */
export function describeXpGoal({ current, remainingXp, inputs }: XpGoal): string {
  const invalidInput = inputs.find(({ error }) => error !== null);
  if (invalidInput) return `${invalidInput.label}: ${invalidInput.error}`;
  if (current.xp === null) return 'Enter your level or XP';
  if (remainingXp === null) return 'Enter a target';
  return remainingXp === 0 ? 'Target reached' : `${formatNumber(remainingXp, 1)} XP to go`;
}

import { getActionCount } from '../../game/experience';
import { formatNumber } from '../../game/quantity';

/** The number of actions as text, or a dash while either value is missing. */
export function formatActionCount(remainingXp: number | null, xpPerAction: number | null): string {
  const isComplete = remainingXp !== null && xpPerAction !== null;
  return formatNumber(isComplete ? getActionCount(remainingXp, xpPerAction) : null);
}

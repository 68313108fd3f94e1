import { formatNumber } from '../../game/quantity';

const MINUTES_PER_HOUR = 60;

/** "45 min", "12 h 30 min" or "1,200 h", rounded up to the minute. */
export function formatTrainingTime(remainingXp: number, xpPerHour: number): string {
  const totalMinutes = Math.ceil((remainingXp * MINUTES_PER_HOUR) / xpPerHour);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

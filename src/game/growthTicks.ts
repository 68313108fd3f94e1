const MINUTE_MS = 60_000;

/** An account's growth ticks come up to this many minutes before the shared schedule. */
export const MAX_TICK_OFFSET_MINUTES = 30;

export interface GrowthCycle {
  /** The interval between two growth ticks of the crop. */
  tickMinutes: number;
  /** The ticks from planting to harvest. */
  tickCount: number;
}

/**
 * Growth ticks fall on multiples of `tickMinutes` since the Unix epoch, `offsetMinutes` early. The
 * first tick after planting counts in full, however soon it comes. Source: RuneLite's time tracking.
 */
export function getCropReadyAtMs(
  { tickMinutes, tickCount }: GrowthCycle,
  plantedAtMs: number,
  offsetMinutes: number,
): number {
  const tickMs = tickMinutes * MINUTE_MS;
  const offsetMs = offsetMinutes * MINUTE_MS;
  const previousTickIndex = Math.floor((plantedAtMs + offsetMs) / tickMs);
  return (previousTickIndex + tickCount) * tickMs - offsetMs;
}

/**
 * The offset that explains a tick seen at `seenAtMs`, or null if none up to the maximum does. Two
 * offsets can explain a short tick; the one nearer to `currentOffsetMinutes` keeps an earlier,
 * more precise observation.
 */
export function getOffsetForSeenTick(
  tickMinutes: number,
  seenAtMs: number,
  currentOffsetMinutes: number,
): number | null {
  const seenMinute = Math.floor(seenAtMs / MINUTE_MS);
  const getDistance = (offset: number): number => Math.abs(offset - currentOffsetMinutes);
  const offsets = Array.from({ length: MAX_TICK_OFFSET_MINUTES + 1 }, (_, offset) => offset)
    .filter((offset) => (seenMinute + offset) % tickMinutes === 0)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return offsets[0] ?? null;
}

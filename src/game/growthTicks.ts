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

/** The smallest offset that explains a tick seen at `seenAtMs`. It can exceed the maximum. */
export function getOffsetForSeenTick(tickMinutes: number, seenAtMs: number): number {
  return (tickMinutes - (Math.floor(seenAtMs / MINUTE_MS) % tickMinutes)) % tickMinutes;
}

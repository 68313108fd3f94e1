import { usePlayerRecords } from '../../features/player/playerCollection';
import { TICK_OFFSET_ID, tickOffsetsCollection } from '../../features/timers/tickOffsets';

/** The default player's growth tick offset in minutes, and its setter. */
export function useTickOffset(): [number, (offsetMinutes: number) => void] {
  const { values, put } = usePlayerRecords(tickOffsetsCollection);
  return [
    values.get(TICK_OFFSET_ID)?.offsetMinutes ?? 0,
    (offsetMinutes) => void put(TICK_OFFSET_ID, { offsetMinutes }),
  ];
}

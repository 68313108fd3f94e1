import { useState } from 'react';

/**
 * Returns `record`, and a function that keeps its current value once it becomes undefined. A screen
 * calls that function when it deletes its own record, because it stays mounted while it animates out.
 */
export function useRetainedRecord<Value>(
  record: Value | undefined,
): [Value | undefined, () => void] {
  const [retainedRecord, setRetainedRecord] = useState<Value>();
  return [record ?? retainedRecord, () => setRetainedRecord(record)];
}

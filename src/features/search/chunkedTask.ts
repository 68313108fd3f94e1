/** Indexing this many short names takes about one frame on a mid-range phone. */
const DEFAULT_CHUNK_SIZE = 100;

/** Processes each record once, in order, whichever of the two methods is called and how often. */
export interface ChunkedTask {
  /** Processes the remaining records synchronously. */
  complete: () => void;
  /** Yields to the event loop before each chunk, so that key input is handled in between. */
  completeInChunks: () => Promise<void>;
}

export function createChunkedTask<Entry>(
  records: readonly Entry[],
  processRecord: (record: Entry, index: number) => void,
  chunkSize = DEFAULT_CHUNK_SIZE,
): ChunkedTask {
  let nextIndex = 0;
  let chunkedRun: Promise<void> | undefined;

  function processRecords(count: number): void {
    for (const record of records.slice(nextIndex, nextIndex + count)) {
      processRecord(record, nextIndex++);
    }
  }

  async function runChunks(): Promise<void> {
    while (nextIndex < records.length) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      processRecords(chunkSize);
    }
  }

  return {
    complete: () => processRecords(records.length),
    completeInChunks: () => (chunkedRun ??= runChunks()),
  };
}

import { createChunkedTask } from '../search/chunkedTask';
import { getElementSchemas } from './schemas/contentSchemas';

/** The approximate length of the JSON text that is validated between two yields. */
const CHUNK_CHARACTER_COUNT = 2000;

function getChunkSize(elements: unknown[]): number {
  const meanCharacterCount = JSON.stringify(elements).length / elements.length;
  return Math.ceil(CHUNK_CHARACTER_COUNT / meanCharacterCount);
}

/**
 * Rejects when a field that the app knows is missing or invalid; unknown fields are accepted. yup is
 * slow without a JIT, so this yields to the event loop between chunks.
 */
export async function validateContentFile(name: string, file: object): Promise<void> {
  for (const [fieldName, schema] of Object.entries(getElementSchemas(name))) {
    const elements = (file as Record<string, unknown>)[fieldName];
    if (!Array.isArray(elements)) {
      throw new TypeError(`Field "${fieldName}" of content file "${name}" is not an array`);
    }
    await createChunkedTask(
      elements,
      (element) => schema.validateSync(element, { strict: true }),
      getChunkSize(elements),
    ).completeInChunks();
  }
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { REFERENCE_DATA_DIRECTORY } from '../../scripts/projectPaths';
import { createPlaceholderArchive, PLACEHOLDER_VERSION } from './createPlaceholderArchive';

const REFERENCE_VERSION = '2026-12-16';

/** The real map of the reference data, or without that the generated placeholder. */
export async function loadSampleArchive(): Promise<{ version: string; archive: Buffer }> {
  if (REFERENCE_DATA_DIRECTORY === null) {
    return { version: PLACEHOLDER_VERSION, archive: await createPlaceholderArchive() };
  }
  const fileName = `world-map-${REFERENCE_VERSION}.pmtiles`;
  const archive = await readFile(path.join(REFERENCE_DATA_DIRECTORY, 'world-map', fileName));
  return { version: REFERENCE_VERSION, archive };
}

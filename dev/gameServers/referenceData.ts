import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REFERENCE_DATA_DIRECTORY } from '../../scripts/projectPaths';

/** Reads `services/recordings/<relativePath>`. Returns null when there is no reference data. */
export function readRecording(relativePath: string): string | null {
  if (REFERENCE_DATA_DIRECTORY === null) return null;
  return readFileSync(
    path.join(REFERENCE_DATA_DIRECTORY, 'services/recordings', relativePath),
    'utf8',
  );
}

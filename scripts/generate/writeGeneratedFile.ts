import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../projectPaths';

/** Writes `data` to `relativePath` in the git-ignored directory `src/generated`. */
export async function writeGeneratedFile(
  relativePath: string,
  data: string | Uint8Array,
): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, 'src/generated', relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

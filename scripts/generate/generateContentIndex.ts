import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { CONTENT_DIRECTORY } from '../projectPaths';
import { writeGeneratedFile } from './writeGeneratedFile';

async function formatIndexEntry(relativePath: string): Promise<string> {
  const text = await readFile(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
  const { schemaVersion, version } = JSON.parse(text) as { schemaVersion: number; version: number };
  const name = relativePath.replaceAll(path.sep, '/').replace(/\.json$/, '');
  const load = `() => require('../../content/${name}.json')`;
  return `  '${name}': { schemaVersion: ${schemaVersion}, version: ${version}, load: ${load} },\n`;
}

/** Lists every file of `content/`, so that the app knows each version without loading the file. */
export async function generateContentIndex(): Promise<void> {
  const relativePaths = await readdir(CONTENT_DIRECTORY, { recursive: true });
  const contentPaths = relativePaths.filter((name) => name.endsWith('.json')).sort();
  const entries = await Promise.all(contentPaths.map(formatIndexEntry));
  const entryType = '{ schemaVersion: number; version: number; load: () => unknown }';
  await writeGeneratedFile(
    'bundledContent.ts',
    `export const BUNDLED_CONTENT: Record<string, ${entryType}> = {\n${entries.join('')}};\n`,
  );
}

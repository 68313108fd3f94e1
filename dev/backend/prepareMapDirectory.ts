import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  BUILT_MAP_DIRECTORY,
  MANIFEST_FILE_NAME,
  publishArchive,
} from '../../scripts/map/publishArchive';
import { BUILD_DIRECTORY } from '../../scripts/projectPaths';
import { loadSampleArchive } from './loadSampleArchive';

/** The directory to serve: the output of `npm run map:build`, or else a sample archive. */
export async function prepareMapDirectory(): Promise<string> {
  if (existsSync(path.join(BUILT_MAP_DIRECTORY, MANIFEST_FILE_NAME))) return BUILT_MAP_DIRECTORY;
  const { version, archive } = await loadSampleArchive();
  const directory = path.join(BUILD_DIRECTORY, 'sample-map', version);
  await publishArchive(directory, version, archive);
  return directory;
}

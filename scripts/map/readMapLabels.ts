import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { MapLabel, MapLabelsFile } from '../../src/features/map/mapLabels';
import { CONTENT_DIRECTORY } from '../projectPaths';

export async function readMapLabels(): Promise<MapLabel[]> {
  const text = await readFile(path.join(CONTENT_DIRECTORY, 'map-labels.json'), 'utf8');
  const { records } = JSON.parse(text) as MapLabelsFile;
  return records.map(({ name, x, y, size }) => ({ name, x, y, size }));
}

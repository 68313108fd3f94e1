import { parseArgs } from 'node:util';
import { runScript } from '../runScript';
import { encodeArchive } from './encodeArchive';
import { fetchTiles } from './fetchTiles';
import { assertMapVersion, BUILT_MAP_DIRECTORY, publishArchive } from './publishArchive';
import { readMapLabels } from './readMapLabels';

const USAGE = `Usage: npm run map:build -- --tile-url <URL with {zoom}, {x} and {y}> --contact <e-mail address>
  [--map-version <version>] [--attribution <text>] [--output-directory <path>]
See docs/world-map.md.`;

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      'tile-url': { type: 'string' },
      contact: { type: 'string' },
      'map-version': { type: 'string', default: new Date().toISOString().slice(0, 10) },
      attribution: { type: 'string', default: 'Map © Jagex, tiles from the OSRS Wiki' },
      'output-directory': { type: 'string', default: BUILT_MAP_DIRECTORY },
    },
  });
  const { 'tile-url': urlTemplate, 'map-version': version, contact, attribution } = options;
  if (urlTemplate === undefined || contact === undefined) throw new Error(USAGE);
  assertMapVersion(version);

  const labels = await readMapLabels();
  const tiles = await fetchTiles(
    { urlTemplate, userAgent: `Runeside map builder (${contact})` },
    (zoom, tileCount) => console.log(`Zoom ${zoom}: ${tileCount} tiles`),
  );
  const archive = encodeArchive(tiles, { version, attribution, labels });
  const { totalBytes } = await publishArchive(options['output-directory'], version, archive);
  console.log(`Wrote version ${version}, ${totalBytes} bytes, to ${options['output-directory']}`);
});

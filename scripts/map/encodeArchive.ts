import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import type { MapMetadata } from '../../src/features/map/archiveReader';
import { getArchiveCoordinates, type TileAddress } from '../../src/features/map/geometry/tiles';

const HEADER_BYTES = 127;
/** A reader fetches the header and the root directory with one read of this size. */
const MAX_HEADER_AND_ROOT_BYTES = 16_384;
const DEGREES_TO_FIXED_POINT = 10_000_000;

export interface EncodedTile extends TileAddress {
  webp: Uint8Array;
}

interface DirectoryEntry {
  z: number;
  tileId: number;
  webp: Uint8Array;
}

function encodeVarint(value: number): number[] {
  return value < 0x80
    ? [value]
    : [(value % 0x80) | 0x80, ...encodeVarint(Math.floor(value / 0x80))];
}

/** `entries` are sorted by `tileId`, and their tiles are stored in that order without gaps. */
function encodeDirectory(entries: readonly DirectoryEntry[]): Buffer {
  const tileIdDeltas = entries.map(
    ({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0),
  );
  const runLengths = entries.map(() => 1);
  const lengths = entries.map(({ webp }) => webp.length);
  // An offset is stored plus one; 0 means "directly after the previous tile".
  const offsets = entries.map((_entry, index) => (index === 0 ? 1 : 0));
  const values = [entries.length, ...tileIdDeltas, ...runLengths, ...lengths, ...offsets];
  return gzipSync(Uint8Array.from(values.flatMap(encodeVarint)), { level: 9 });
}

function encodeHeader(
  entries: readonly DirectoryEntry[],
  sectionLengths: readonly number[],
): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.write('PMTiles\x03', 'latin1');
  let sectionOffset = HEADER_BYTES;
  for (const length of sectionLengths) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(length), position);
    sectionOffset += length;
  }
  // The counts of addressed tiles, of entries and of distinct contents.
  for (const count of [entries.length, entries.length, entries.length]) {
    position = header.writeBigUInt64LE(BigInt(count), position);
  }
  const [minZoom, maxZoom] = [entries[0]?.z ?? 0, entries.at(-1)?.z ?? 0];
  const isClustered = 1;
  for (const byte of [
    isClustered,
    Compression.Gzip,
    Compression.None,
    TileType.Webp,
    minZoom,
    maxZoom,
  ]) {
    position = header.writeUInt8(byte, position);
  }
  // The format requires geographic bounds, which mean nothing for a game map.
  for (const degrees of [-180, -85, 180, 85]) {
    position = header.writeInt32LE(degrees * DEGREES_TO_FIXED_POINT, position);
  }
  header.writeUInt8(minZoom, position);
  return header;
}

/** Writes PMTiles version 3 (https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md). */
export function encodeArchive(tiles: readonly EncodedTile[], metadata: MapMetadata): Buffer {
  const entries = tiles
    .map((tile) => {
      const [z, x, y] = getArchiveCoordinates(tile);
      return { z, tileId: zxyToTileId(z, x, y), webp: tile.webp };
    })
    .sort((first, second) => first.tileId - second.tileId);

  const rootDirectory = encodeDirectory(entries);
  if (HEADER_BYTES + rootDirectory.length > MAX_HEADER_AND_ROOT_BYTES) {
    throw new RangeError(
      `The directory of ${entries.length} tiles takes ${rootDirectory.length} bytes and requires leaf directories, which encodeArchive does not write`,
    );
  }
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ webp }) => webp));
  const sections = [rootDirectory, gzipSync(JSON.stringify(metadata)), leafDirectories, tileData];
  const sectionLengths = sections.map(({ length }) => length);
  return Buffer.concat([encodeHeader(entries, sectionLengths), ...sections]);
}

/** A version is part of a file name. */
export const MAP_VERSION_PATTERN = /^[A-Za-z0-9.-]{1,40}$/;

/** One published edition of the map archive. */
export interface MapRelease {
  /** Normally the date of the build. */
  version: string;
  totalBytes: number;
  sha256: string;
}

export interface MapManifest extends MapRelease {
  /** The archive's path on the backend. */
  url: string;
}

interface ArchiveChunk {
  /** The requested offset, or 0 when the server ignored the range and sent the whole file. */
  offset: number;
  bytes: Uint8Array;
}

export interface MapApi {
  getManifest(): Promise<MapManifest>;
  getArchiveChunk(manifest: MapManifest, offset: number, length: number): Promise<ArchiveChunk>;
}

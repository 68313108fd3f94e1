import { DAY_SECONDS } from '../database/time';
import type { DownloadFile } from './createUpstreamDownloader';
import { getImageUrl } from './downloadImage';
import type { WikiItemUpstreams } from './imageUpstreams';

const MAX_MAPPING_BYTES = 16 * 1024 * 1024;
const MAPPING_LIFETIME_MS = DAY_SECONDS * 1000;

type FileNamesByItemId = Map<string, string>;

async function downloadFileNames(
  downloadFile: DownloadFile,
  mappingUrl: string,
): Promise<FileNamesByItemId> {
  const bytes = await downloadFile(mappingUrl, MAX_MAPPING_BYTES);
  if (bytes === null) throw new Error(`${mappingUrl} responded with status 404`);
  const rows = JSON.parse(bytes.toString()) as { id: number; icon?: string }[];
  return new Map(rows.flatMap(({ id, icon }) => (icon ? [[String(id), icon]] : [])));
}

/** Returns a function that resolves to the URL of an item's wiki icon, or to null without one. */
export function createWikiIconLookup(
  downloadFile: DownloadFile,
  { mappingUrl, imageDirectoryUrl }: WikiItemUpstreams,
): (itemId: string) => Promise<string | null> {
  let mapping: { fileNames: Promise<FileNamesByItemId>; expiresAtMs: number } | null = null;

  function getFileNames(): Promise<FileNamesByItemId> {
    if (mapping === null || mapping.expiresAtMs <= Date.now()) {
      const fileNames = downloadFileNames(downloadFile, mappingUrl).catch((error: unknown) => {
        mapping = null;
        throw error;
      });
      mapping = { fileNames, expiresAtMs: Date.now() + MAPPING_LIFETIME_MS };
    }
    return mapping.fileNames;
  }

  return async function findIconUrl(itemId) {
    const fileName = (await getFileNames()).get(itemId);
    return fileName === undefined ? null : getImageUrl(imageDirectoryUrl, fileName);
  };
}

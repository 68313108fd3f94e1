import { formatNumber } from '../../../game/quantity';
import { isServiceError } from '../../../services/ServiceError';
import { describeServiceError } from '../../query/describeServiceError';
import type { MapTransfer } from './mapDownload';
import { DigestMismatchError, InsufficientStorageError } from './transferArchive';

const BYTES_PER_MEGABYTE = 1_000_000;

/** A size above zero is never shown as "0 MB". The space before the unit does not break. */
export function formatMegabytes(bytes: number): string {
  const megabytes = bytes > 0 ? Math.max(bytes / BYTES_PER_MEGABYTE, 0.1) : 0;
  return `${formatNumber(megabytes, 1)}\u00A0MB`;
}

export function getTransferFraction({ bytes, totalBytes }: MapTransfer): number {
  return totalBytes === 0 ? 0 : bytes / totalBytes;
}

export function describeProgress(transfer: MapTransfer): string {
  const { bytes, totalBytes } = transfer;
  if (totalBytes === 0) return 'Starting…';
  if (bytes >= totalBytes && transfer.status === 'downloading')
    return '100% · Checking the download';
  const percent = Math.floor(getTransferFraction(transfer) * 100);
  return `${percent}% · ${formatMegabytes(bytes)} of ${formatMegabytes(totalBytes)}`;
}

/** The cause of a failed download, in the player's words. */
export function describeFailure({ error }: MapTransfer): { title: string; message: string } {
  if (error === undefined) {
    return { title: 'Download interrupted', message: 'It will carry on from where it stopped.' };
  }
  if (error instanceof InsufficientStorageError) {
    const missingSize = formatMegabytes(Math.ceil(error.missingBytes / 100_000) * 100_000);
    return { title: 'Not enough storage', message: `Free up ${missingSize}, then try again.` };
  }
  const title = 'Download failed';
  if (error instanceof DigestMismatchError) {
    return { title, message: 'The map was damaged on the way. Try again for a fresh copy.' };
  }
  if (isServiceError(error)) return { title, message: describeServiceError(error) };
  return { title, message: 'The map couldn’t be saved. Check your storage and try again.' };
}

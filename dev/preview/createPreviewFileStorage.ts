// SCAFFOLD
import type { FileStorage } from '../../src/services/FileStorage';

export function createPreviewFileStorage(): FileStorage {
  return {};
}

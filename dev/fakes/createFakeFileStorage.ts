// SCAFFOLD
import type { FileStorage } from '../../src/services/FileStorage';

export function createFakeFileStorage(): FileStorage {
  return {};
}

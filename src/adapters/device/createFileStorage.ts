// SCAFFOLD
import type { FileStorage } from '../../services/FileStorage';

export function createFileStorage(): FileStorage {
  return {};
}

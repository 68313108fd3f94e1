// SCAFFOLD
export function WorldMapTool(): null {
  return null;
}

// SCAFFOLD
export function WikiTool(): null {
  return null;
}

// SCAFFOLD
export function CompareTool(): null {
  return null;
}

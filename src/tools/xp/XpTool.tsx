// SCAFFOLD
export function XpTool(): null {
  return null;
}

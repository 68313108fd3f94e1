// SCAFFOLD
export function TodoTool(): null {
  return null;
}

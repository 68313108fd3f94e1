// SCAFFOLD
export function DiariesTool(): null {
  return null;
}

// SCAFFOLD
export function CluesTool(): null {
  return null;
}

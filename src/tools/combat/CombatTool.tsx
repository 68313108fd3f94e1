// SCAFFOLD
export function CombatTool(): null {
  return null;
}

// SCAFFOLD
export function FairyRingsTool(): null {
  return null;
}

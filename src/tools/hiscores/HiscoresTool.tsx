// SCAFFOLD
export function HiscoresTool(): null {
  return null;
}

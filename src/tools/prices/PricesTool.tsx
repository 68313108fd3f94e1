// SCAFFOLD
export function PricesTool(): null {
  return null;
}

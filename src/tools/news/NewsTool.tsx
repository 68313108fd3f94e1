// SCAFFOLD
export function NewsTool(): null {
  return null;
}

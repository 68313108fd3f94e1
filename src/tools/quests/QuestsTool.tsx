// SCAFFOLD
export function QuestsTool(): null {
  return null;
}

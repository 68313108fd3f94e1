// SCAFFOLD
export function SkillsTool(): null {
  return null;
}

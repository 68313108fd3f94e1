// SCAFFOLD
export function TimersTool(): null {
  return null;
}

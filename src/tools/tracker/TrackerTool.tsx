// SCAFFOLD
export function TrackerTool(): null {
  return null;
}

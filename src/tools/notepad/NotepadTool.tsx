// SCAFFOLD
export function NotepadTool(): null {
  return null;
}

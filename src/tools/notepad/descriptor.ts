import quillInkIcon from '@iconify-icons/game-icons/quill-ink';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const notepadDescriptor: ToolDescriptor<'notepad'> = {
  id: 'notepad',
  title: 'Notepad',
  group: 'everyday',
  icon: quillInkIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./NotepadTool') as typeof import('./NotepadTool')).NotepadTool,
};

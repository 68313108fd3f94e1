import compassIcon from '@iconify-icons/game-icons/compass';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const questsDescriptor: ToolDescriptor<'quests'> = {
  id: 'quests',
  title: 'Quest guides',
  shortTitle: 'Quests',
  group: 'adventure',
  icon: compassIcon,
  // Wide enough for the strip to hold most steps in three lines.
  defaultSize: { ...DEFAULT_WINDOW_SIZE, width: 440 },
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./QuestsTool') as typeof import('./QuestsTool')).QuestsTool,
};

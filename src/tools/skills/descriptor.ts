import abacusIcon from '@iconify-icons/game-icons/abacus';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE, type ToolDescriptor } from '../ToolDescriptor';

export const skillsDescriptor: ToolDescriptor<'skills'> = {
  id: 'skills',
  title: 'Skill calculator',
  shortTitle: 'Skills',
  group: 'calculators',
  icon: abacusIcon,
  defaultSize: DEFAULT_WINDOW_SIZE,
  minSize: MIN_WINDOW_SIZE,
  loadComponent: () => (require('./SkillsTool') as typeof import('./SkillsTool')).SkillsTool,
};

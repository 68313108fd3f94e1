import calculatorIcon from '@iconify-icons/game-icons/calculator';
import type { ToolDescriptor } from '../ToolDescriptor';

export const calculatorDescriptor: ToolDescriptor<'calculator'> = {
  id: 'calculator',
  title: 'Calculator',
  group: 'everyday',
  icon: calculatorIcon,
  defaultSize: { width: 320, height: 248 },
  minSize: { width: 280, height: 248 },
  loadComponent: () =>
    (require('./CalculatorTool') as typeof import('./CalculatorTool')).CalculatorTool,
};

import { defineToolState } from '../../features/storage/toolState';

interface DiariesToolState {
  overviewTab: 'grid' | 'closest';
  tierTab: 'requirements' | 'tasks';
}

export const diariesToolState = defineToolState<DiariesToolState>({
  overviewTab: 'grid',
  tierTab: 'requirements',
});

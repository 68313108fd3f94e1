import type { HiscoresGroup } from '../../features/player/hiscoresRows';
import { defineToolState } from '../../features/storage/toolState';

interface HiscoresState {
  group: HiscoresGroup;
  selectedSkillId: string | null;
}

export const hiscoresState = defineToolState<HiscoresState>({
  group: 'skills',
  selectedSkillId: null,
});

import histogramIcon from '@iconify-icons/game-icons/histogram';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { isSkillId } from '../../game/skills';
import { SKILL_ICONS } from '../../generated/skillIcons';
import { IconPlate } from '../../ui/IconPlate';
import { useTheme } from '../../ui/theme';
import { GameIcon } from './GameIcon';

/** `skillId` may also be `overall` or a skill without a bundled icon. */
export function SkillIcon({ skillId, size }: { skillId: string; size?: number }): ReactNode {
  const { plateSize } = useTheme();
  if (!isSkillId(skillId)) {
    return <GameIcon kind="metrics" id={skillId} fallbackIcon={histogramIcon} size={size} />;
  }
  const side = size ?? plateSize;
  return (
    <IconPlate size={side}>
      <Image
        source={SKILL_ICONS[skillId]}
        style={{ width: side * 0.86, height: side * 0.86 }}
        fadeDuration={0}
      />
    </IconPlate>
  );
}

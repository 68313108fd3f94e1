import { memo, type ReactNode } from 'react';
import { CLUE_TIER_LABELS, getClueTitle } from '../../../features/clues/clueLabels';
import type { Clue } from '../../../game/clue';
import { useScaledContentSize } from '../../../ui/adaptiveLayout';
import { Badge } from '../../../ui/figures';
import { HighlightedText } from '../../../ui/HighlightedText';
import { Icon } from '../../../ui/Icon';
import { IconPlate } from '../../../ui/IconPlate';
import { ListRow } from '../../../ui/ListRow';
import { useTheme } from '../../../ui/theme';
import { CLUE_TYPE_ICONS } from '../clueTypeIcons';

/** Below this width, the icon and the badge would truncate the location that tells rows apart. */
const MIN_WIDTH_WITH_ICON = 360;

interface ClueRowProps {
  clue: Clue;
  onSelect: (clue: Clue) => void;
}

/** In a window the row has two single lines, so that three rows fit below the search field. */
export const ClueRow = memo(function ClueRow({ clue, onSelect }: ClueRowProps): ReactNode {
  const { isCompact } = useTheme();
  const { width } = useScaledContentSize();
  const title = <HighlightedText text={getClueTitle(clue)} />;
  const onPress = (): void => onSelect(clue);
  if (isCompact) {
    return <ListRow title={title} subtitle={clue.solution} lineCount={1} onPress={onPress} />;
  }
  if (width < MIN_WIDTH_WITH_ICON) {
    const subtitle = `${CLUE_TIER_LABELS[clue.tier]} · ${clue.solution}`;
    return <ListRow title={title} subtitle={subtitle} lineCount={3} onPress={onPress} />;
  }
  return (
    <ListRow
      title={title}
      subtitle={clue.solution}
      leading={
        <IconPlate>
          <Icon icon={CLUE_TYPE_ICONS[clue.type]} size={24} color="text" />
        </IconPlate>
      }
      trailing={<Badge label={CLUE_TIER_LABELS[clue.tier]} />}
      onPress={onPress}
    />
  );
});

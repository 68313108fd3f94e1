import chevronUpIcon from '@iconify-icons/lucide/chevron-up';
import ellipsisIcon from '@iconify-icons/lucide/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatLevelSummary } from '../../features/player/formatLevels';
import { HISCORES_GROUPS } from '../../features/player/hiscoresRows';
import { PlayerButton } from '../../features/player/PlayerButton';
import { useStaleDataLabel } from '../../features/query/useStaleDataLabel';
import { GAME_MODE_NAMES } from '../../game/gameModes';
import { useToolHost } from '../../host/ToolHost';
import { useActionMenu } from '../../ui/dialogs/useActionMenu';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { SPACING, useTheme } from '../../ui/theme';
import { HiscoresList } from './HiscoresList';
import { SkillDetail } from './SkillDetail';
import { SkillGrid } from './SkillGrid';
import { useHiscoresActions } from './useHiscoresActions';
import { useHiscoresView, type HiscoresResult, type HiscoresView } from './useHiscoresView';

interface WindowResultProps {
  result: HiscoresResult;
  onChangePlayer: () => void;
}

function PlayerBar({
  result,
  view,
  onChangePlayer,
}: WindowResultProps & { view: HiscoresView }): ReactNode {
  const { name, mode } = result.player;
  const openMenu = useActionMenu(name, Object.values(useHiscoresActions(result)));
  const staleDataLabel = useStaleDataLabel(result.query);
  return (
    <Row gap={0}>
      <PlayerButton
        title={mode === 'normal' ? name : `${name} · ${GAME_MODE_NAMES[mode]}`}
        subtitle={staleDataLabel ?? formatLevelSummary(result.hiscores)}
        onPress={onChangePlayer}
      />
      <Picker
        label="Show"
        isFilled={false}
        options={HISCORES_GROUPS}
        selectedValue={view.group}
        onSelect={view.selectGroup}
      />
      <IconButton icon={ellipsisIcon} label="More options" onPress={openMenu} />
    </Row>
  );
}

/** One bar above the grid. A selected skill's detail takes the bar, so that the grid stays. */
export function WindowResult({ result, onChangePlayer }: WindowResultProps): ReactNode {
  const { touchSize } = useTheme();
  const gridHeight = useToolHost().contentSize.height - touchSize;
  const view = useHiscoresView(result.hiscores);
  const { selectedSkill } = view;

  return (
    <>
      {selectedSkill ? (
        <Row gap={0} style={styles.detailBar}>
          <Fill>
            <SkillDetail skill={selectedSkill} hasVirtualLevels={view.hasVirtualLevels} />
          </Fill>
          <IconButton
            icon={chevronUpIcon}
            label="Hide details"
            onPress={() => view.toggleSkill(selectedSkill.id)}
          />
        </Row>
      ) : (
        <PlayerBar result={result} view={view} onChangePlayer={onChangePlayer} />
      )}
      <Fill>
        <HiscoresList
          scrollResetKey={view.group}
          rows={view.listedRows}
          header={view.hasGrid ? <SkillGrid view={view} height={gridHeight} /> : null}
        />
      </Fill>
    </>
  );
}

const styles = StyleSheet.create({ detailBar: { paddingLeft: SPACING.sm } });

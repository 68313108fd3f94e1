import ellipsisIcon from '@iconify-icons/lucide/ellipsis-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { findOverallRow, HISCORES_GROUPS } from '../../features/player/hiscoresRows';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { useActionMenu } from '../../ui/dialogs/useActionMenu';
import { Card, Fill, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { createStylesHook, SPACING } from '../../ui/theme';
import { HiscoresList } from './HiscoresList';
import { PlayerSummary } from './PlayerSummary';
import { SkillDetail } from './SkillDetail';
import { SkillGrid } from './SkillGrid';
import { useHiscoresActions } from './useHiscoresActions';
import { useHiscoresView, type HiscoresResult } from './useHiscoresView';

/** A shorter screen scrolls the buttons with the content, and shows a detail only on request. */
const MIN_FIXED_FOOTER_SCREEN_HEIGHT = 640;

export function FullScreenResult({ result }: { result: HiscoresResult }): ReactNode {
  const styles = useStyles();
  const isTall = useToolHost().contentSize.height >= MIN_FIXED_FOOTER_SCREEN_HEIGHT;
  const view = useHiscoresView(result.hiscores);
  const { compare, track, refresh, virtualLevels, layout, defaultPlayer } =
    useHiscoresActions(result);
  const openMenu = useActionMenu(result.player.name, [
    virtualLevels,
    layout,
    defaultPlayer,
    refresh,
  ]);
  const refreshProps = usePullToRefresh(result.query.refetch);
  useToolHeader({ action: { icon: ellipsisIcon, label: 'More options', onPress: openMenu } });

  const overall = findOverallRow(view.rows);
  const detailedSkill = view.selectedSkill ?? (isTall && view.hasGrid ? overall : undefined);
  const buttons = (
    <Row style={styles.footerBlock}>
      <Button variant="secondary" {...compare} icon={undefined} style={styles.button} />
      <Button {...track} icon={undefined} style={styles.button} />
    </Row>
  );

  return (
    <>
      <Fill>
        <HiscoresList
          rows={view.listedRows}
          refreshProps={refreshProps}
          header={
            <View style={styles.header}>
              <PlayerSummary result={result} overall={overall} />
              <SegmentedControl
                options={HISCORES_GROUPS}
                selectedValue={view.group}
                onSelect={view.selectGroup}
              />
              {view.hasGrid && <SkillGrid view={view} />}
            </View>
          }
          footer={isTall ? null : buttons}
        />
      </Fill>
      {detailedSkill && (
        <Card style={[styles.footerBlock, styles.detail]}>
          <SkillDetail skill={detailedSkill} hasVirtualLevels={view.hasVirtualLevels} />
        </Card>
      )}
      {isTall && buttons}
    </>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  header: { paddingHorizontal: gutter, paddingBottom: SPACING.xs, gap: SPACING.sm },
  footerBlock: { marginHorizontal: gutter, marginTop: SPACING.xs, marginBottom: SPACING.sm },
  detail: { paddingVertical: SPACING.sm, marginBottom: SPACING.xs },
  button: { flex: 1 },
}));

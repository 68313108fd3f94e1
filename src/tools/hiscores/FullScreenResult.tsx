import ellipsisIcon from '@iconify-icons/lucide/ellipsis-vertical';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { findOverallRow, HISCORES_GROUPS } from '../../features/player/hiscoresRows';
import { usePullToRefresh } from '../../features/query/usePullToRefresh';
import { useToolHeader } from '../../host/useToolHeader';
import { useHasStackedLayout, useHasTwoPanes, useScaledContentSize } from '../../ui/adaptiveLayout';
import { Button } from '../../ui/Button';
import { useActionMenu } from '../../ui/dialogs/useActionMenu';
import { Card, Fill } from '../../ui/layout';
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
  const isTall = useScaledContentSize().height >= MIN_FIXED_FOOTER_SCREEN_HEIGHT;
  const hasTwoPanes = useHasTwoPanes();
  const isStacked = useHasStackedLayout();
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
  const summary = <PlayerSummary result={result} overall={overall} />;
  const detail = detailedSkill && (
    <Card style={styles.detail}>
      <SkillDetail skill={detailedSkill} hasVirtualLevels={view.hasVirtualLevels} />
    </Card>
  );
  const buttons = (
    <View style={[styles.buttons, !isStacked && styles.buttonRow]}>
      <Button
        variant="secondary"
        {...compare}
        icon={undefined}
        style={!isStacked && styles.button}
      />
      <Button {...track} icon={undefined} style={!isStacked && styles.button} />
    </View>
  );
  const list = (
    <Fill>
      <HiscoresList
        rows={view.listedRows}
        refreshProps={refreshProps}
        header={
          <View style={[styles.header, hasTwoPanes && styles.headerBesidePane]}>
            {!hasTwoPanes && summary}
            <SegmentedControl
              options={HISCORES_GROUPS}
              selectedValue={view.group}
              onSelect={view.selectGroup}
            />
            {view.hasGrid && <SkillGrid view={view} />}
          </View>
        }
        footer={isTall || hasTwoPanes ? null : <View style={styles.footer}>{buttons}</View>}
      />
    </Fill>
  );

  if (hasTwoPanes) {
    return (
      <View style={styles.panes}>
        <ScrollView style={styles.summaryPane} contentContainerStyle={styles.summaryPaneContent}>
          {summary}
          {detail}
          {buttons}
        </ScrollView>
        {list}
      </View>
    );
  }
  return (
    <>
      {list}
      {(detail || isTall) && (
        <View style={styles.footer}>
          {detail}
          {isTall && buttons}
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  header: { paddingHorizontal: gutter, paddingBottom: SPACING.xs, gap: SPACING.sm },
  headerBesidePane: { paddingLeft: SPACING.sm, gap: SPACING.xs },
  footer: {
    marginHorizontal: gutter,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
    gap: SPACING.sm,
  },
  detail: { paddingVertical: SPACING.sm },
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row' },
  button: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  summaryPane: { flexGrow: 0, width: 296 },
  summaryPaneContent: { paddingLeft: gutter, paddingBottom: SPACING.sm, gap: SPACING.xs },
}));

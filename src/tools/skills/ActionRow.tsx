import lockIcon from '@iconify-icons/lucide/lock';
import pinIcon from '@iconify-icons/lucide/pin';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ItemIcon } from '../../features/icons/ItemIcon';
import { SkillIcon } from '../../features/icons/SkillIcon';
import { FigureRow } from '../../features/skills/FigureRow';
import { formatNumber } from '../../game/quantity';
import { applyAlpha } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import type { ActionRowData } from './actionRows';

const BADGE_ICON_SIZE = 12;

export const ActionRow = memo(function ActionRow({
  action,
  xpPerAction,
  actionCount,
  isLocked,
  isPinned,
}: ActionRowData & { isPinned: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={isPinned && styles.pinnedRow}>
      <FigureRow
        leading={
          <View>
            <View style={isLocked && styles.lockedIcon}>
              {action.itemId === undefined ? (
                <SkillIcon skillId={action.skillId} />
              ) : (
                <ItemIcon itemId={action.itemId} />
              )}
            </View>
            {isPinned && (
              <View style={[styles.badge, styles.pinBadge]}>
                <Icon icon={pinIcon} size={BADGE_ICON_SIZE} color="onAccent" />
              </View>
            )}
            {isLocked && (
              <View style={[styles.badge, styles.lockBadge]}>
                <Icon icon={lockIcon} size={BADGE_ICON_SIZE} color="text" />
              </View>
            )}
          </View>
        }
        title={isLocked ? <Text color="textMuted">{action.name}</Text> : action.name}
        subtitle={`${isLocked ? 'Needs level' : 'Level'} ${action.level} · ${formatNumber(xpPerAction, 2)} XP`}
        figure={actionCount === null ? formatNumber(null) : `× ${formatNumber(actionCount)}`}
        figureColor={isLocked ? 'textMuted' : 'accent'}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  pinnedRow: { backgroundColor: applyAlpha(colors.accent, 0.12) },
  lockedIcon: { opacity: 0.4 },
  badge: { position: 'absolute', padding: 3, borderRadius: RADIUS.pill },
  pinBadge: { top: -SPACING.xs, left: -SPACING.xs, backgroundColor: colors.accent },
  lockBadge: { bottom: -SPACING.xs, right: -SPACING.xs, backgroundColor: colors.surfaceRaised },
}));

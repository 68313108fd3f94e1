import chestIcon from '@iconify-icons/game-icons/chest';
import crossedSwordsIcon from '@iconify-icons/game-icons/crossed-swords';
import dramaMasksIcon from '@iconify-icons/game-icons/drama-masks';
import keyIcon from '@iconify-icons/game-icons/key';
import magicSwirlIcon from '@iconify-icons/game-icons/magic-swirl';
import mushroomsIcon from '@iconify-icons/game-icons/mushrooms';
import banIcon from '@iconify-icons/lucide/ban';
import chevronRightIcon from '@iconify-icons/lucide/chevron-right';
import mapPinIcon from '@iconify-icons/lucide/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemIcon } from '../../../features/icons/ItemIcon';
import { SkillIcon } from '../../../features/icons/SkillIcon';
import type { IconData } from '../../../host/ToolHost';
import type { ColorName } from '../../../ui/colors';
import { Icon } from '../../../ui/Icon';
import { IconPlate } from '../../../ui/IconPlate';
import { Fill } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useClueNavigation } from '../useClueNavigation';
import type { ClueFact, FactSymbol } from './ClueFact';

const COMPACT_ICON_SIZE = 20;

const SYMBOLS: Record<FactSymbol, { icon: IconData; color: ColorName }> = {
  emote: { icon: dramaMasksIcon, color: 'accent' },
  key: { icon: keyIcon, color: 'accent' },
  fairyRing: { icon: mushroomsIcon, color: 'positive' },
  teleport: { icon: magicSwirlIcon, color: 'violet' },
  enemy: { icon: crossedSwordsIcon, color: 'negative' },
  emptySlot: { icon: banIcon, color: 'text' },
  location: { icon: mapPinIcon, color: 'accent' },
  stash: { icon: chestIcon, color: 'text' },
};

function FactIcon({ icon }: Pick<ClueFact, 'icon'>): ReactNode {
  const { isCompact } = useTheme();
  const size = isCompact ? COMPACT_ICON_SIZE : undefined;
  if ('itemId' in icon) return <ItemIcon itemId={icon.itemId} size={size} />;
  if ('skillId' in icon) return <SkillIcon skillId={icon.skillId} size={size} />;
  if (isCompact) return <Icon {...SYMBOLS[icon.symbol]} size={size} />;
  return (
    <IconPlate>
      <Icon {...SYMBOLS[icon.symbol]} size={24} />
    </IconPlate>
  );
}

function FactTitle({ title, code }: ClueFact): ReactNode {
  const styles = useStyles();
  if (code === undefined) return title;
  return (
    <>
      {title}{' '}
      <Text variant="strong" color="accent" style={styles.code}>
        {code}
      </Text>
    </>
  );
}

/** A fact with a square opens the world map there. */
export function FactRow({ fact }: { fact: ClueFact }): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const { openMap } = useClueNavigation();
  const { icon, title, detail, compactDetail, point } = fact;
  const onPress = point && (() => openMap(point, title));
  const chevron = point && <Icon icon={chevronRightIcon} size={18} />;

  if (!isCompact) {
    return (
      <ListRow
        leading={<FactIcon icon={icon} />}
        title={<FactTitle {...fact} />}
        subtitle={detail}
        lineCount={0}
        trailing={chevron}
        onPress={onPress}
      />
    );
  }
  const content = (
    <>
      <FactIcon icon={icon} />
      <Fill>
        <Text>
          <FactTitle {...fact} />
        </Text>
        {compactDetail ? (
          <Text variant="small" color="textMuted">
            {compactDetail}
          </Text>
        ) : null}
      </Fill>
      {chevron}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.compactRow, styles.compactLink]}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.compactRow}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(({ touchSize }) => ({
  code: { letterSpacing: 1.5 },
  compactRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  compactLink: { alignItems: 'center', minHeight: touchSize, borderRadius: RADIUS.small },
}));

import cogIcon from '@iconify-icons/game-icons/cog';
import maximizeIcon from '@iconify-icons/lucide/maximize';
import pictureInPictureIcon from '@iconify-icons/lucide/picture-in-picture-2';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { clamp } from '../../game/clamp';
import { useToolHost } from '../../host/ToolHost';
import { getOverlayStore } from '../../overlay/overlayStore';
import { useIsOverlaySupported, useOpenWindows } from '../../overlay/useOpenWindows';
import { useRuntime } from '../../services/runtime';
import type { ToolDescriptor } from '../../tools/ToolDescriptor';
import { ToolIcon } from '../../tools/ToolIcon';
import { TOOL_GROUPS, TOOLS } from '../../tools/toolRegistry';
import { Icon } from '../../ui/Icon';
import { SectionHeading } from '../../ui/layout';
import { SPACING, useTheme } from '../../ui/theme';
import { HomeTile } from './HomeTile';

const TILE_GAP = SPACING.sm;
const TILE_ICON_SIZE = 32;
/** Fits the longest word of a label at font scale 1. */
const MIN_TILE_WIDTH = 66;
const MAX_COLUMN_COUNT = 4;
const WIDE_LAYOUT_MIN_WIDTH = 600;

const OPEN_OPTIONS = [
  {
    value: 'window',
    label: 'Open as floating window',
    leading: <Icon icon={pictureInPictureIcon} color="accent" />,
  },
  { value: 'app', label: 'Open full screen', leading: <Icon icon={maximizeIcon} /> },
];

export function ToolGrid(): ReactNode {
  const { contentSize, navigateToTool, requestChoice, openApp } = useToolHost();
  const { gutter } = useTheme();
  const openWindows = useOpenWindows();
  const isOverlaySupported = useIsOverlaySupported();
  const windows = useStore(getOverlayStore(useRuntime()), (state) => state.windows);

  // A wide screen shows two groups side by side.
  const gridWidth = contentSize.width - 2 * gutter;
  const groupWidth =
    contentSize.width >= WIDE_LAYOUT_MIN_WIDTH
      ? Math.floor((gridWidth - SPACING.xl) / 2)
      : gridWidth;
  const columnCount = clamp(
    Math.floor((groupWidth + TILE_GAP) / (MIN_TILE_WIDTH * PixelRatio.getFontScale() + TILE_GAP)),
    2,
    MAX_COLUMN_COUNT,
  );
  const tileWidth = Math.floor((groupWidth - (columnCount - 1) * TILE_GAP) / columnCount);

  async function chooseHost({ id: toolId, title }: ToolDescriptor): Promise<void> {
    const choice = await requestChoice({ title, options: OPEN_OPTIONS });
    if (choice === 'window') await openWindows({ toolId });
    if (choice === 'app') navigateToTool({ toolId });
  }

  return (
    <View style={styles.groups}>
      {Object.entries(TOOL_GROUPS).map(([groupId, { title }]) => (
        <View key={groupId} style={{ width: groupWidth, gap: TILE_GAP }}>
          <SectionHeading title={title} />
          <View style={styles.tiles}>
            {TOOLS.filter(({ group }) => group === groupId).map((tool) => (
              <HomeTile
                key={tool.id}
                label={tool.shortTitle ?? tool.title}
                width={tileWidth}
                aria-label={tool.title}
                accessibilityHint={
                  isOverlaySupported ? 'Long press to open as a floating window' : undefined
                }
                isFloating={windows.some(({ toolId }) => toolId === tool.id)}
                useCountdown={tool.useCountdown}
                onPress={() => navigateToTool({ toolId: tool.id })}
                onLongPress={isOverlaySupported ? () => void chooseHost(tool) : undefined}
              >
                <ToolIcon tool={tool} size={TILE_ICON_SIZE} />
              </HomeTile>
            ))}
            {groupId === 'everyday' && (
              <HomeTile label="Settings" width={tileWidth} onPress={() => openApp('settings')}>
                <Icon icon={cogIcon} size={TILE_ICON_SIZE} />
              </HomeTile>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});

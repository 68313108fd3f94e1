import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToolHost } from '../host/ToolHost';
import type { ToolRoute } from '../host/toolRoutes';
import { SearchPanel } from '../search/SearchPanel';
import { useRuntime } from '../services/runtime';
import { ToolIcon } from '../tools/ToolIcon';
import { TOOLS } from '../tools/toolRegistry';
import { useScaledContentSize } from '../ui/adaptiveLayout';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { getOverlayStore, updateWindow, type FloatingWindow } from './overlayStore';
import { useOpenWindows } from './useOpenWindows';

const MIN_TILE_WIDTH = 57;

/** Changes this window's tool, or opens another window, by the grid or by the search. */
export function ToolSwitcher({ floatingWindow }: { floatingWindow: FloatingWindow }): ReactNode {
  const runtime = useRuntime();
  const { navigateToTool } = useToolHost();
  const { width } = useScaledContentSize();
  const openWindows = useOpenWindows();
  const styles = useStyles();
  const [isNewWindow, setIsNewWindow] = useState(false);
  const columnCount = Math.floor((width - 2 * SPACING.sm) / MIN_TILE_WIDTH);

  async function openNewWindow(route: ToolRoute): Promise<void> {
    await openWindows(route);
    const isOpen = getOverlayStore(runtime)
      .getState()
      .windows.some(({ toolId }) => toolId === route.toolId);
    if (isOpen) updateWindow(runtime, floatingWindow.id, { isSwitcherOpen: false });
  }

  function openRoute(route: ToolRoute): void {
    if (isNewWindow) void openNewWindow(route);
    else navigateToTool(route);
  }

  const newWindowChip = floatingWindow.toolId !== null && (
    <Chip
      label="New window"
      isSelected={isNewWindow}
      onPress={() => setIsNewWindow(!isNewWindow)}
    />
  );
  return (
    <SearchPanel onOpenRoute={openRoute} accessory={newWindowChip}>
      <View style={styles.grid}>
        {TOOLS.map((tool) => (
          <Touchable
            key={tool.id}
            aria-label={tool.title}
            onPress={() => openRoute({ toolId: tool.id })}
            style={[
              styles.tile,
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
              tool.id === floatingWindow.toolId && styles.currentTile,
            ]}
          >
            <ToolIcon tool={tool} size={22} />
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {tool.shortTitle ?? tool.title}
            </Text>
          </Touchable>
        ))}
      </View>
    </SearchPanel>
  );
}

const useStyles = createStylesHook(({ cardColor }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    minHeight: 44,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
  currentTile: { backgroundColor: cardColor },
}));

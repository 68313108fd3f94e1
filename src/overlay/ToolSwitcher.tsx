import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToolHost } from '../host/ToolHost';
import type { ToolId } from '../host/toolRoutes';
import { useRuntime } from '../services/runtime';
import { ToolIcon } from '../tools/ToolIcon';
import { TOOLS } from '../tools/toolRegistry';
import { Screen, ScrollBody } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { getOverlayStore, updateWindow, type FloatingWindow } from './overlayStore';
import { useOpenWindows } from './useOpenWindows';

const MIN_TILE_WIDTH = 58;
const TARGET_OPTIONS = [
  { value: false, label: 'This window' },
  { value: true, label: 'New window' },
];

export function ToolSwitcher({ floatingWindow }: { floatingWindow: FloatingWindow }): ReactNode {
  const runtime = useRuntime();
  const { navigateToTool, contentSize } = useToolHost();
  const openWindows = useOpenWindows();
  const styles = useStyles();
  const [isNewWindow, setIsNewWindow] = useState(false);
  const columnCount = Math.floor((contentSize.width - 2 * SPACING.sm) / MIN_TILE_WIDTH);

  async function openNewWindow(toolId: ToolId): Promise<void> {
    await openWindows({ toolId });
    const isOpen = getOverlayStore(runtime)
      .getState()
      .windows.some((candidate) => candidate.toolId === toolId);
    if (isOpen) updateWindow(runtime, floatingWindow.id, { isSwitcherOpen: false });
  }

  const targetControl = floatingWindow.toolId !== null && (
    <SegmentedControl
      options={TARGET_OPTIONS}
      selectedValue={isNewWindow}
      onSelect={setIsNewWindow}
    />
  );
  return (
    <Screen header={targetControl}>
      <ScrollBody>
        <View style={styles.grid}>
          {TOOLS.map((tool) => (
            <Touchable
              key={tool.id}
              aria-label={tool.title}
              onPress={() =>
                isNewWindow ? void openNewWindow(tool.id) : navigateToTool({ toolId: tool.id })
              }
              style={[
                styles.tile,
                { width: `${100 / columnCount}%` },
                tool.id === floatingWindow.toolId && styles.currentTile,
              ]}
            >
              <ToolIcon tool={tool} size={22} />
              <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                {tool.shortTitle ?? tool.title}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ cardColor }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    minHeight: 46,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentTile: { backgroundColor: cardColor },
}));

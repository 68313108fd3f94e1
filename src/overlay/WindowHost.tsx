import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ToolHostContext, type ToolHost } from '../host/ToolHost';
import type { DisplayArea } from '../services/OverlayService';
import { useRuntime } from '../services/runtime';
import { createDialogStore } from '../ui/dialogs/dialogStore';
import { Bubble } from './Bubble';
import { createWindowHostActions } from './createWindowHostActions';
import type { FloatingWindow } from './overlayStore';
import { WindowFrame } from './WindowFrame';
import { TITLE_BAR_HEIGHT } from './windowGeometry';
import { getExpandedBounds } from './windowSpecs';

interface WindowHostProps {
  floatingWindow: FloatingWindow;
  displayArea: DisplayArea;
}

/** One window, as a frame or as a bubble. A bubble keeps its tool mounted at full size. */
export function WindowHost({ floatingWindow, displayArea }: WindowHostProps): ReactNode {
  const runtime = useRuntime();
  const { id, isCollapsed, isSwitcherOpen } = floatingWindow;
  const { width, height } = getExpandedBounds(floatingWindow, displayArea);
  const [dialogStore] = useState(createDialogStore);
  const [actions] = useState(() => createWindowHostActions(runtime, id, dialogStore.dialogs));

  // Each screen of the stack overrides `isVisible` and `setHeader`; the switcher does not.
  const host = useMemo<ToolHost>(
    () => ({
      ...actions,
      density: 'compact',
      contentSize: { width, height: height - TITLE_BAR_HEIGHT },
      isVisible: !isCollapsed,
      setHeader: () => undefined,
    }),
    [actions, width, height, isCollapsed],
  );
  const bubbleHost = useMemo<ToolHost>(() => ({ ...host, isVisible: true }), [host]);

  const hasDialog = useStore(dialogStore, ({ dialog }) => dialog !== null);
  // Key input returns to the game when the focused field is hidden.
  useEffect(() => {
    void runtime.services.overlay.setWindowFocusable(id, false);
  }, [runtime, id, isCollapsed, isSwitcherOpen, hasDialog]);

  return (
    <ToolHostContext value={host}>
      <View style={styles.surface}>
        <View
          aria-hidden={isCollapsed}
          style={isCollapsed ? [styles.hiddenFrame, { width, height }] : styles.surface}
        >
          <WindowFrame floatingWindow={floatingWindow} dialogStore={dialogStore} />
        </View>
        {isCollapsed && (
          <ToolHostContext value={bubbleHost}>
            <Bubble floatingWindow={floatingWindow} />
          </ToolHostContext>
        )}
      </View>
    </ToolHostContext>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  hiddenFrame: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});

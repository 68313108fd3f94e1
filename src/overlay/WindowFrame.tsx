import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { settingsDocument } from '../features/settings/settings';
import { StorageBanner } from '../features/storage/StorageBanner';
import { useDocument } from '../features/storage/storageHooks';
import type { ToolHeader } from '../host/ToolHost';
import { useRuntime } from '../services/runtime';
import { applyAlpha } from '../ui/colors';
import { DialogLayer } from '../ui/dialogs/DialogLayer';
import type { DialogStore } from '../ui/dialogs/dialogStore';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { Fill } from '../ui/layout';
import { createStylesHook, RADIUS, useTheme } from '../ui/theme';
import { getOverlayStore, updateWindow, type FloatingWindow } from './overlayStore';
import { ToolSwitcher } from './ToolSwitcher';
import { getStack } from './windowNavigation';
import { WindowScreen } from './WindowScreen';
import { WindowTitleBar } from './WindowTitleBar';

interface WindowFrameProps {
  floatingWindow: FloatingWindow;
  dialogStore: DialogStore;
}

export function WindowFrame({ floatingWindow, dialogStore }: WindowFrameProps): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ overlayOpacity }] = useDocument(settingsDocument);
  const { id, toolId, isSwitcherOpen } = floatingWindow;
  const stacks = useStore(getOverlayStore(runtime), (state) => state.stacks);
  const stack = useMemo(() => (toolId === null ? [] : getStack(stacks, toolId)), [stacks, toolId]);
  const frontEntry = stack.at(-1);

  const [header, setHeader] = useState<ToolHeader>({});
  const { width, height } = header.windowSize ?? {};
  useEffect(() => {
    if (width === undefined && height === undefined) return undefined;
    updateWindow(runtime, id, { sizeOverride: { width, height } });
    return () => updateWindow(runtime, id, { sizeOverride: {} });
  }, [runtime, id, width, height]);

  // A dialog belongs to the screen that opened it.
  const dismissDialog = useCallback(
    () => dialogStore.getState().dialog?.close(null),
    [dialogStore],
  );
  useEffect(() => dismissDialog, [dismissDialog, frontEntry?.key, isSwitcherOpen]);

  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: applyAlpha(colors.background, overlayOpacity / 100) },
      ]}
    >
      <WindowTitleBar
        floatingWindow={floatingWindow}
        frontRoute={frontEntry?.route}
        header={header}
        canGoBack={stack.length > 1}
      />
      <DialogLayer store={dialogStore}>
        <StorageBanner />
        <Fill>
          {stack.map((entry) => (
            <WindowScreen
              key={entry.key}
              route={entry.route}
              isFront={entry === frontEntry}
              isShown={entry === frontEntry && !isSwitcherOpen}
              onHeaderChange={setHeader}
            />
          ))}
          {isSwitcherOpen && (
            <ErrorBoundary>
              <ToolSwitcher floatingWindow={floatingWindow} />
            </ErrorBoundary>
          )}
        </Fill>
      </DialogLayer>
      <View style={[StyleSheet.absoluteFill, styles.outline]}>
        <View style={[styles.resizeGrip, styles.resizeGripBacking]} />
        <View style={styles.resizeGrip} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  outline: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: applyAlpha(colors.text, 0.28),
    pointerEvents: 'none',
  },
  resizeGrip: {
    position: 'absolute',
    // It follows the outline, outside the gutter, so that it covers no content.
    right: -1,
    bottom: -1,
    width: RADIUS.card + 4,
    height: RADIUS.card + 4,
    borderRightWidth: 3,
    borderBottomWidth: 3,
    borderBottomRightRadius: RADIUS.card,
    borderColor: colors.textMuted,
  },
  // Keeps the grip visible over a light part of the map.
  resizeGripBacking: {
    width: RADIUS.card + 6,
    height: RADIUS.card + 6,
    borderRightWidth: 5,
    borderBottomWidth: 5,
    borderColor: colors.background,
  },
}));

import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToolHostContext, useToolHost, type ToolHeader } from '../host/ToolHost';
import type { ToolRoute } from '../host/toolRoutes';
import { ToolView } from '../tools/ToolView';

interface WindowScreenProps {
  route: ToolRoute;
  /** The top of the stack, which supplies the window's header. */
  isFront: boolean;
  isShown: boolean;
  onHeaderChange: (header: ToolHeader) => void;
}

/** One entry of a window's stack. A covered entry stays mounted and keeps its scroll position. */
export function WindowScreen({
  route,
  isFront,
  isShown,
  onHeaderChange,
}: WindowScreenProps): ReactNode {
  const windowHost = useToolHost();
  const [header, setHeader] = useState<ToolHeader>({});
  const isVisible = isShown && windowHost.isVisible;
  const host = useMemo(() => ({ ...windowHost, isVisible, setHeader }), [windowHost, isVisible]);

  useLayoutEffect(() => {
    if (isFront) onHeaderChange(header);
  }, [isFront, header, onHeaderChange]);

  // A field of a covered screen must not keep the keyboard open.
  const { setKeyboardFocus } = windowHost;
  useLayoutEffect(() => {
    if (!isFront) setKeyboardFocus(false);
  }, [isFront, setKeyboardFocus]);

  // A window that opens on a detail does not pay for the screen below it until the player goes back.
  const [hasBeenFront, setHasBeenFront] = useState(isFront);
  if (isFront && !hasBeenFront) setHasBeenFront(true);
  if (!hasBeenFront) return null;

  return (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && styles.covered]}>
      <ToolHostContext value={host}>
        <ToolView route={route} />
      </ToolHostContext>
    </View>
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });

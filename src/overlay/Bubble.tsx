import layoutGridIcon from '@iconify-icons/lucide/layout-grid';
import { useEffect, type ReactNode } from 'react';
import { useRuntime } from '../services/runtime';
import type { Countdown, ToolDescriptor } from '../tools/ToolDescriptor';
import { ToolIcon } from '../tools/ToolIcon';
import { getTool } from '../tools/toolRegistry';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/progress';
import { Text } from '../ui/Text';
import { createStylesHook, RADIUS } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { updateWindow, type FloatingWindow } from './overlayStore';
import { setWindowCollapsed } from './windowActions';
import { BUBBLE_SIZE } from './windowGeometry';

const ICON_SIZE = 24;

function IconFace({ tool }: { tool: ToolDescriptor | null }): ReactNode {
  return (
    <ProgressRing size={BUBBLE_SIZE} fraction={0}>
      {tool ? (
        <ToolIcon tool={tool} size={ICON_SIZE} />
      ) : (
        <Icon icon={layoutGridIcon} color="accent" />
      )}
    </ProgressRing>
  );
}

interface CountdownFaceProps {
  windowId: string;
  tool: ToolDescriptor;
  useCountdown: () => Countdown | null;
}

function CountdownFace({ windowId, tool, useCountdown }: CountdownFaceProps): ReactNode {
  const runtime = useRuntime();
  const countdown = useCountdown();
  const hasCountdown = countdown !== null;

  useEffect(() => {
    if (!hasCountdown) return undefined;
    updateWindow(runtime, windowId, { hasCountdown: true });
    return () => updateWindow(runtime, windowId, { hasCountdown: false });
  }, [runtime, windowId, hasCountdown]);

  if (countdown === null) return <IconFace tool={tool} />;
  return (
    <ProgressRing size={BUBBLE_SIZE} fraction={countdown.fraction}>
      <Text variant="strong" allowFontScaling={false}>
        {countdown.label}
      </Text>
    </ProgressRing>
  );
}

export function Bubble({
  floatingWindow: { id, toolId },
}: {
  floatingWindow: FloatingWindow;
}): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles();
  const tool = toolId === null ? null : getTool(toolId);
  return (
    <Touchable
      aria-label={`Expand ${tool?.title ?? 'window'}`}
      onPress={() => setWindowCollapsed(runtime, id, false)}
      style={styles.bubble}
    >
      {tool?.useCountdown ? (
        <CountdownFace key={tool.id} windowId={id} tool={tool} useCountdown={tool.useCountdown} />
      ) : (
        <IconFace tool={tool} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));

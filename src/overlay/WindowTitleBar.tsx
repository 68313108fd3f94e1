import chevronDownIcon from '@iconify-icons/lucide/chevron-down';
import chevronLeftIcon from '@iconify-icons/lucide/chevron-left';
import chevronUpIcon from '@iconify-icons/lucide/chevron-up';
import externalLinkIcon from '@iconify-icons/lucide/external-link';
import minusIcon from '@iconify-icons/lucide/minus';
import xIcon from '@iconify-icons/lucide/x';
import type { ReactNode } from 'react';
import { useToolHost, type ToolHeader } from '../host/ToolHost';
import type { ToolRoute } from '../host/toolRoutes';
import { useRuntime } from '../services/runtime';
import { ToolIcon } from '../tools/ToolIcon';
import { getTool } from '../tools/toolRegistry';
import { applyAlpha } from '../ui/colors';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { createStylesHook, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { updateWindow, type FloatingWindow } from './overlayStore';
import { closeWindow, setWindowCollapsed } from './windowActions';
import { TITLE_BAR_HEIGHT } from './windowGeometry';

interface WindowTitleBarProps {
  floatingWindow: FloatingWindow;
  frontRoute: ToolRoute | undefined;
  header: ToolHeader;
  canGoBack: boolean;
}

/** The whole bar is the native drag handle; taps still reach its buttons. */
export function WindowTitleBar({
  floatingWindow,
  frontRoute,
  header,
  canGoBack,
}: WindowTitleBarProps): ReactNode {
  const runtime = useRuntime();
  const { navigateBack, openApp } = useToolHost();
  const styles = useStyles();
  const { id, isSwitcherOpen } = floatingWindow;
  const tool = frontRoute && getTool(frontRoute.toolId);
  const title = tool ? (header.title ?? tool.shortTitle ?? tool.title) : 'Choose a tool';
  const hasBackButton = !isSwitcherOpen && (canGoBack || header.onBack !== undefined);

  return (
    <Row gap={0} style={styles.bar}>
      {hasBackButton && (
        <IconButton
          icon={chevronLeftIcon}
          label="Back"
          color="text"
          onPress={header.onBack ?? navigateBack}
        />
      )}
      <Touchable
        aria-label={`${title}, switch tool`}
        aria-expanded={isSwitcherOpen}
        onPress={() => updateWindow(runtime, id, { isSwitcherOpen: !isSwitcherOpen || !tool })}
        style={[styles.titleButton, !hasBackButton && styles.firstButton]}
      >
        {tool && !hasBackButton && <ToolIcon tool={tool} size={18} />}
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {tool && <Icon icon={isSwitcherOpen ? chevronUpIcon : chevronDownIcon} size={14} />}
      </Touchable>
      <IconButton
        icon={minusIcon}
        label="Collapse"
        onPress={() => setWindowCollapsed(runtime, id, true)}
      />
      <IconButton
        icon={externalLinkIcon}
        label="Open in app"
        onPress={() => openApp(frontRoute ?? 'home')}
      />
      <IconButton icon={xIcon} label="Close" onPress={() => closeWindow(runtime, id)} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { height: TITLE_BAR_HEIGHT, backgroundColor: applyAlpha(colors.surfaceRaised, 0.55) },
  titleButton: {
    flex: 1,
    height: TITLE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  firstButton: { paddingLeft: SPACING.md },
  title: { flexShrink: 1 },
}));

import layoutGridIcon from '@iconify-icons/lucide/layout-grid';
import maximizeIcon from '@iconify-icons/lucide/maximize-2';
import minusIcon from '@iconify-icons/lucide/minus';
import xIcon from '@iconify-icons/lucide/x';
import { Fragment, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { getOverlayStore, type FloatingWindow } from '../../overlay/overlayStore';
import { closeWindow, setWindowCollapsed } from '../../overlay/windowActions';
import { getExpandedBounds, getPlacement } from '../../overlay/windowSpecs';
import type { DisplayArea } from '../../services/OverlayService';
import { useRuntime } from '../../services/runtime';
import { ToolIcon } from '../../tools/ToolIcon';
import { getTool } from '../../tools/toolRegistry';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Card, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

function describePosition(floatingWindow: FloatingWindow, area: DisplayArea): string {
  if (floatingWindow.isCollapsed)
    return `Bubble on the ${getPlacement(floatingWindow, area).bubble.edge}`;
  const { x, y, width, height } = getExpandedBounds(floatingWindow, area);
  return `At ${x}, ${y} · ${width} × ${height}`;
}

export function WindowList(): ReactNode {
  const runtime = useRuntime();
  const { windows, displayArea } = useStore(getOverlayStore(runtime));
  if (displayArea === null) return null;

  return (
    <Card isPadded={false}>
      {windows.map((floatingWindow, index) => {
        const { id, toolId, isCollapsed } = floatingWindow;
        const tool = toolId === null ? null : getTool(toolId);
        const title = tool?.title ?? 'Tool switcher';
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={describePosition(floatingWindow, displayArea)}
              leading={
                tool ? <ToolIcon tool={tool} size={28} /> : <Icon icon={layoutGridIcon} size={28} />
              }
              accessory={
                <>
                  <IconButton
                    icon={isCollapsed ? maximizeIcon : minusIcon}
                    label={`${isCollapsed ? 'Show' : 'Collapse'} ${title}`}
                    onPress={() => setWindowCollapsed(runtime, id, !isCollapsed)}
                  />
                  <IconButton
                    icon={xIcon}
                    label={`Close ${title}`}
                    onPress={() => closeWindow(runtime, id)}
                  />
                </>
              }
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

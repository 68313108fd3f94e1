import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconData } from '../../host/ToolHost';
import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';
import type { DragController } from './dragController';

/** Lucide's `grip-vertical` as one path. Its group and six circles are seven native views a row. */
const GRIP_ICON: IconData = {
  body: '<path fill="none" stroke="currentColor" stroke-linecap="round" stroke-width="4" d="M9 5h.01M15 5h.01M9 12h.01M15 12h.01M9 19h.01M15 19h.01"/>',
};

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface DragHandleProps {
  todoId: string;
  label: string;
  controller: DragController;
}

/** Becomes the responder on touch down, which blocks the list's scrolling. */
export function DragHandle({ todoId, label, controller }: DragHandleProps): ReactNode {
  return (
    <View
      {...controller.panHandlers}
      onStartShouldSetResponder={() => controller.selectRow(todoId)}
      accessible
      aria-label={label}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        controller.moveRowBy(todoId, actionName === 'moveUp' ? -1 : 1)
      }
      style={useStyles().handle}
    >
      <Icon icon={GRIP_ICON} size={18} />
    </View>
  );
}

const useStyles = createStylesHook(({ touchSize }) => ({
  handle: {
    width: touchSize,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
}));

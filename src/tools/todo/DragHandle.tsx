import gripVerticalIcon from '@iconify-icons/lucide/grip-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';
import type { DragController } from './dragController';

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
      <Icon icon={gripVerticalIcon} size={18} />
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

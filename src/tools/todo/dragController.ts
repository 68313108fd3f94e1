import type { FlashListRef } from '@shopify/flash-list';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';
import type { TodoRecord } from '../../features/todos/todoList';
import { clamp } from '../../game/clamp';
import type { Runtime } from '../../services/runtime';
import { moveTodo } from './todoActions';

const AUTO_SCROLL_INTERVAL_MS = 32;
/** The share of the row's overhang past the list's edge that is scrolled per interval. */
const AUTO_SCROLL_RATE = 0.4;

export interface DragController {
  /** The top of the floating row, from the top of the list's viewport. */
  rowY: Animated.Value;
  /** The position of the line that marks where the row will land. */
  dropLineY: Animated.Value;
  panHandlers: GestureResponderHandlers;
  setList: (list: FlashListRef<TodoRecord> | null) => void;
  /** Names the row of the next drag. Returns false during another drag. */
  selectRow: (todoId: string) => boolean;
  moveRowBy: (todoId: string, indexDelta: number) => void;
  cancelDrag: () => void;
}

interface Drag {
  index: number;
  height: number;
  startY: number;
  distanceY: number;
  targetIndex: number;
  scrollTimer: ReturnType<typeof setInterval>;
}

/** Runs a drag without rendering: a move only sets animated values. The release commits the order. */
export function createDragController(
  runtime: Runtime,
  onDraggedIdChange: (todoId: string | null) => void,
): DragController {
  const { useNativeDriver, device } = runtime.services;
  const rowY = new Animated.Value(0, { useNativeDriver });
  const dropLineY = new Animated.Value(0, { useNativeDriver });
  let list: FlashListRef<TodoRecord> | null = null;
  let selectedId = '';
  let drag: Drag | null = null;

  const getIds = (): string[] => list?.props.data?.map(({ id }) => id) ?? [];

  function moveRowTo(todoId: string, targetIndex: number): void {
    const targetId = getIds()[targetIndex];
    if (targetId !== undefined && targetId !== todoId) moveTodo(runtime, todoId, targetId);
  }

  function updatePositions(): void {
    if (drag === null || list === null) return;
    const scrollY = list.getAbsoluteLastScrollOffset();
    const topY = drag.startY + drag.distanceY;
    const centerY = scrollY + topY + drag.height / 2;
    const layouts = getIds().map((_id, index) => list?.getLayout(index));
    const lastIndexAbove = layouts.findLastIndex((layout) => layout && layout.y <= centerY);
    drag.targetIndex = Math.max(lastIndexAbove, 0);

    const { y = 0, height = 0 } = layouts[drag.targetIndex] ?? {};
    dropLineY.setValue(y + (drag.targetIndex > drag.index ? height : 0) - scrollY);
    rowY.setValue(clamp(topY, 0, Math.max(list.getWindowSize().height - drag.height, 0)));
  }

  function scrollPastEdge(): void {
    if (drag === null || list === null) return;
    const topY = drag.startY + drag.distanceY;
    const overhang =
      drag.distanceY < 0
        ? Math.min(topY, 0)
        : clamp(topY + drag.height - list.getWindowSize().height, 0, drag.distanceY);
    if (overhang === 0) return;
    const offset = list.getAbsoluteLastScrollOffset() + overhang * AUTO_SCROLL_RATE;
    list.scrollToOffset({ offset: Math.max(offset, 0), animated: false });
    updatePositions();
  }

  function startDrag(): void {
    const index = getIds().indexOf(selectedId);
    const layout = index < 0 ? undefined : list?.getLayout(index);
    if (list === null || layout === undefined) return;
    drag = {
      index,
      height: layout.height,
      startY: layout.y - list.getAbsoluteLastScrollOffset(),
      distanceY: 0,
      targetIndex: index,
      scrollTimer: setInterval(scrollPastEdge, AUTO_SCROLL_INTERVAL_MS),
    };
    updatePositions();
    device.triggerHaptic();
    onDraggedIdChange(selectedId);
  }

  function endDrag(): void {
    if (drag === null) return;
    clearInterval(drag.scrollTimer);
    drag = null;
    onDraggedIdChange(null);
  }

  const { panHandlers } = PanResponder.create({
    onPanResponderGrant: startDrag,
    onPanResponderMove(_event, { dy }) {
      if (drag !== null) drag.distanceY = dy;
      updatePositions();
    },
    onPanResponderRelease() {
      if (drag !== null) moveRowTo(selectedId, drag.targetIndex);
      endDrag();
    },
    onPanResponderTerminationRequest: () => false,
    // A fast flick can reach the list before the handle blocks it.
    onPanResponderTerminate: endDrag,
  });

  return {
    rowY,
    dropLineY,
    panHandlers,
    setList(newList) {
      list = newList;
    },
    selectRow(todoId) {
      if (drag === null) selectedId = todoId;
      return drag === null;
    },
    moveRowBy: (todoId, indexDelta) => moveRowTo(todoId, getIds().indexOf(todoId) + indexDelta),
    cancelDrag: endDrag,
  };
}

import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';
import type { PlayerSkills } from '../../features/player/playerSkills';
import type { TodoRecord } from '../../features/todos/todoList';
import { useRuntime } from '../../services/runtime';
import { Fill } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { createStylesHook, SPACING } from '../../ui/theme';
import { createDragController } from './dragController';
import { getGoalProgress } from './goalProgress';
import { TodoRow } from './TodoRow';

interface ReorderableTodoListProps {
  records: readonly TodoRecord[];
  skills: PlayerSkills;
  footer: ReactElement;
  scrollResetKey: string;
}

/** The dragged row is drawn above the list, because the list may recycle its cell. */
export function ReorderableTodoList({
  records,
  skills,
  footer,
  scrollResetKey,
}: ReorderableTodoListProps): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const [controller] = useState(() => createDragController(runtime, setDraggedId));
  const { setList, cancelDrag, rowY, dropLineY } = controller;
  const draggedRecord = records.find(({ id }) => id === draggedId);
  useEffect(() => cancelDrag, [cancelDrag]);

  const renderRow = useCallback(
    ({ item }: { item: TodoRecord }) => (
      <TodoRow
        record={item}
        goalProgress={getGoalProgress(item.value, skills)}
        dragController={controller}
        dragRole={item.id === draggedId ? 'placeholder' : undefined}
      />
    ),
    [skills, controller, draggedId],
  );

  return (
    <Fill style={styles.viewport}>
      <ListBody
        ref={setList}
        scrollResetKey={scrollResetKey}
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListFooterComponent={footer}
        contentContainerStyle={styles.listContent}
      />
      {draggedRecord && (
        <>
          <Animated.View style={[styles.dropLine, { transform: [{ translateY: dropLineY }] }]} />
          <Animated.View
            aria-hidden
            style={[styles.floating, { transform: [{ translateY: rowY }] }]}
          >
            <TodoRow
              record={draggedRecord}
              goalProgress={getGoalProgress(draggedRecord.value, skills)}
              dragController={controller}
              dragRole="floating"
            />
          </Animated.View>
        </>
      )}
    </Fill>
  );
}

const useStyles = createStylesHook(({ colors, gutter, isCompact }) => ({
  viewport: { overflow: 'hidden' },
  // The last handle can scroll clear of a window's resize handle.
  listContent: { paddingBottom: SPACING.xl },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  dropLine: {
    position: 'absolute',
    top: isCompact ? 1 : 3,
    left: gutter,
    right: gutter,
    height: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

import checklistIcon from '@iconify-icons/game-icons/checklist';
import type { ReactNode } from 'react';
import { useRetainedRecord } from '../../features/storage/useRetainedRecord';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { TodoEditor } from './TodoEditor';
import { TodoListScreen } from './TodoListScreen';
import { useTodos } from './useTodos';

function TodoRoute({ todoId }: { todoId: string }): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const { records } = useTodos();
  const [record, retainRecord] = useRetainedRecord(records.find(({ id }) => id === todoId));
  if (record) return <TodoEditor record={record} onBeforeDelete={retainRecord} />;
  return (
    <ScrollBody>
      <EmptyState
        icon={checklistIcon}
        title="This to-do no longer exists"
        action={{ label: 'Show the list', onPress: navigateToToolRoot }}
      />
    </ScrollBody>
  );
}

export function TodoTool({ params: { todoId } }: ToolProps<'todo'>): ReactNode {
  return todoId === undefined ? <TodoListScreen /> : <TodoRoute todoId={todoId} />;
}

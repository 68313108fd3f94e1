import plusIcon from '@iconify-icons/lucide/plus';
import type { ReactNode } from 'react';
import { useToolState } from '../../features/storage/toolState';
import { addTodos } from '../../features/todos/todoList';
import { useRuntime } from '../../services/runtime';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { createStylesHook } from '../../ui/theme';
import { validateQuickTodo } from './todoForm';
import { newTodoState } from './todoListState';

export function NewTodoField({ onAdd }: { onAdd: () => void }): ReactNode {
  const runtime = useRuntime();
  const styles = useStyles();
  const [{ text, error }, setState] = useToolState(newTodoState);

  function addTodo(): void {
    const { input, errors } = validateQuickTodo(text);
    if (input === null) return setState({ error: errors.text });
    addTodos(runtime, [input]);
    setState({ text: '', error: null });
    onAdd();
  }

  return (
    <>
      <TextField
        label="New to-do"
        placeholder="Add a to-do"
        isRounded
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={(newText) => setState({ text: newText, error: null })}
        onSubmitEditing={addTodo}
        containerStyle={styles.field}
      />
      <IconButton
        icon={plusIcon}
        label="Add"
        color="onAccent"
        onPress={addTodo}
        style={styles.addButton}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { flex: 1 },
  addButton: { backgroundColor: colors.accent },
}));

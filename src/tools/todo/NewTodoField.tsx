import plusIcon from '@iconify-icons/lucide/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToolState } from '../../features/storage/toolState';
import { addTodos } from '../../features/todos/todoList';
import { useRuntime } from '../../services/runtime';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { validateQuickTodo } from './todoForm';
import { newTodoState } from './todoListState';

export function NewTodoField({ onAdd }: { onAdd: () => void }): ReactNode {
  const runtime = useRuntime();
  const [{ text, error }, setState] = useToolState(newTodoState);

  function addTodo(): void {
    const { input, errors } = validateQuickTodo(text);
    if (input === null) return setState({ error: errors.text });
    addTodos(runtime, [input]);
    setState({ text: '', error: null });
    onAdd();
  }

  return (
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
      trailing={
        <IconButton
          icon={plusIcon}
          label="Add"
          color="accent"
          onPress={addTodo}
          style={styles.add}
        />
      }
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, add: { marginVertical: -1 } });

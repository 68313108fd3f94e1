import { defineToolState } from '../../features/storage/toolState';

export type TodoFilter = 'all' | 'open' | 'done';

export const todoFilterState = defineToolState<{ filter: TodoFilter }>({ filter: 'all' });

/** Apart from the filter, so that a keystroke does not render the list. */
export const newTodoState = defineToolState<{ text: string; error: string | null }>({
  text: '',
  error: null,
});

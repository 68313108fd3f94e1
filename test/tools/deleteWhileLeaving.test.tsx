import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppProviders } from '../../src/features/AppProviders';
import { createTimer } from '../../src/features/timers/timerActions';
import { addTodos, readTodos } from '../../src/features/todos/todoList';
import { ToolHostContext } from '../../src/host/ToolHost';
import { saveNoteField } from '../../src/tools/notepad/noteActions';
import { ToolView } from '../../src/tools/ToolView';
import { createTestRuntime } from '../support/createTestRuntime';

/** Each function stores one record and returns the route of its screen. */
const RECORD_FACTORIES = {
  timer(runtime) {
    const timerId = createTimer(runtime, { name: 'Tea', durationSeconds: 60 });
    return { toolId: 'timers', params: { timerId } };
  },
  note(runtime) {
    saveNoteField(runtime, 'gear', 'body', 'Whip');
    return { toolId: 'notepad', params: { noteId: 'gear' } };
  },
  todo(runtime) {
    addTodos(runtime, [{ text: 'Buy seeds', skillId: null, targetLevel: null }]);
    return { toolId: 'todo', params: { todoId: readTodos(runtime)[0].id } };
  },
};

test.each(Object.entries(RECORD_FACTORIES))(
  'a deleted %s is not reported as missing while its screen is still mounted',
  async (_kind, createRecord) => {
    const runtime = createTestRuntime();
    const route = createRecord(runtime);
    const host = {
      density: 'regular',
      contentSize: { width: 412, height: 780 },
      isVisible: true,
      setHeader: jest.fn(),
      setKeyboardFocus: jest.fn(),
      navigateBack: jest.fn(),
      requestConfirmation: () => Promise.resolve(true),
    };
    await render(
      <AppProviders runtime={runtime}>
        <ToolHostContext value={host}>
          <ToolView route={route} />
        </ToolHostContext>
      </AppProviders>,
    );

    await fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(host.navigateBack).toHaveBeenCalled();
    expect(screen.queryByText(/no longer exists/)).toBeNull();
  },
);

import quillInkIcon from '@iconify-icons/game-icons/quill-ink';
import type { ReactNode } from 'react';
import { notesCollection } from '../../features/notes/notesCollection';
import { useRecord } from '../../features/storage/storageHooks';
import { useToolState } from '../../features/storage/toolState';
import { useRetainedRecord } from '../../features/storage/useRetainedRecord';
import { useToolHost } from '../../host/ToolHost';
import type { ToolProps } from '../../host/toolRoutes';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { blankNotesState } from './noteActions';
import { NoteEditor } from './NoteEditor';
import { NoteList } from './NoteList';

function NoteRoute({ noteId }: { noteId: string }): ReactNode {
  const { navigateToToolRoot } = useToolHost();
  const [note, retainNote] = useRetainedRecord(useRecord(notesCollection, noteId));
  const [blankNotes] = useToolState(blankNotesState);
  if (note !== undefined || blankNotes[noteId] === true) {
    return (
      <NoteEditor
        noteId={noteId}
        title={note?.title ?? ''}
        body={note?.body ?? ''}
        onBeforeDelete={retainNote}
      />
    );
  }
  return (
    <ScrollBody>
      <EmptyState
        icon={quillInkIcon}
        title="This note no longer exists"
        action={{ label: 'Show all notes', onPress: navigateToToolRoot }}
      />
    </ScrollBody>
  );
}

export function NotepadTool({ params: { noteId } }: ToolProps<'notepad'>): ReactNode {
  return noteId === undefined ? <NoteList /> : <NoteRoute key={noteId} noteId={noteId} />;
}

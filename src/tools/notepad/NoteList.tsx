import quillInkIcon from '@iconify-icons/game-icons/quill-ink';
import plusIcon from '@iconify-icons/lucide/plus';
import searchXIcon from '@iconify-icons/lucide/search-x';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { notesCollection } from '../../features/notes/notesCollection';
import {
  createNoteSearch,
  sortNotesByUpdateTime,
  type NoteRecord,
} from '../../features/notes/noteSearch';
import { useCollection } from '../../features/storage/storageHooks';
import { defineToolState, useToolState } from '../../features/storage/toolState';
import { useToolHost } from '../../host/ToolHost';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useRuntime, useSingleton } from '../../services/runtime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { HighlightQueryContext } from '../../ui/HighlightedText';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme';
import { createBlankNote } from './noteActions';
import { NoteRow } from './NoteRow';

/** In dp. A keystroke highlights every mounted row, so the list mounts few hidden ones. */
const DRAW_DISTANCE = 100;

const noteListState = defineToolState({ query: '' });

/** A list that the editor covers does not follow the keystrokes, whose cost would grow with it. */
function useNotesWhileVisible(): readonly NoteRecord[] {
  const notes = useCollection(notesCollection);
  const { isVisible } = useToolHost();
  const subscribe = useCallback(
    (listener: () => void) => (isVisible ? notes.subscribe(listener) : () => undefined),
    [notes, isVisible],
  );
  return useSyncExternalStore(subscribe, notes.getRecords);
}

function getNoteId({ id }: NoteRecord): string {
  return id;
}

function renderNote({ item }: { item: NoteRecord }): ReactElement {
  return <NoteRow record={item} />;
}

export function NoteList(): ReactNode {
  const runtime = useRuntime();
  const { navigateToTool } = useToolHost();
  const [{ query: typedQuery }, setState] = useToolState(noteListState);
  const query = useDeferredValue(typedQuery.trim());
  const searchNotes = useSingleton(createNoteSearch);
  const allRecords = useNotesWhileVisible();
  const records = useMemo(
    () => (query === '' ? sortNotesByUpdateTime(allRecords) : searchNotes(query)),
    [allRecords, query, searchNotes],
  );
  const hasFooter = useIsTallScreen();
  const newNoteAction = {
    label: 'New note',
    icon: plusIcon,
    onPress() {
      setState({ query: '' });
      navigateToTool({ toolId: 'notepad', params: { noteId: createBlankNote(runtime) } });
    },
  };

  if (allRecords.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={quillInkIcon}
          title="No notes yet"
          message="Keep gear lists, routes and loot splits here. Notes save as you type."
          action={newNoteAction}
        />
      </ScrollBody>
    );
  }

  const header = (
    <Row gap={SPACING.xs}>
      <SearchField
        label="Search notes"
        value={typedQuery}
        onChangeText={(text) => setState({ query: text })}
        containerStyle={{ flex: 1 }}
      />
      {!hasFooter && <IconButton {...newNoteAction} color="accent" />}
    </Row>
  );
  return (
    <Screen header={header} footer={hasFooter && <Button {...newNoteAction} />}>
      {records.length > 0 ? (
        <HighlightQueryContext value={query}>
          <ListBody
            scrollResetKey={query}
            drawDistance={DRAW_DISTANCE}
            data={records}
            keyExtractor={getNoteId}
            renderItem={renderNote}
          />
        </HighlightQueryContext>
      ) : (
        <ScrollBody>
          <EmptyState icon={searchXIcon} title="No matching note" message="Try fewer words." />
        </ScrollBody>
      )}
    </Screen>
  );
}

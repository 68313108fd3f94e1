import clipboardPasteIcon from '@iconify-icons/lucide/clipboard-paste';
import copyIcon from '@iconify-icons/lucide/copy';
import trashIcon from '@iconify-icons/lucide/trash-2';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useClipboardReader } from '../../features/clipboard/useClipboardReader';
import {
  MAX_NOTE_BODY_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  notesCollection,
} from '../../features/notes/notesCollection';
import { useCollection } from '../../features/storage/storageHooks';
import { formatNumber } from '../../game/quantity';
import { useToolHost } from '../../host/ToolHost';
import { useDeleteAction } from '../../host/useDeleteAction';
import { useIsTallScreen } from '../../host/useIsTallScreen';
import { useToolHeader } from '../../host/useToolHeader';
import { useRuntime } from '../../services/runtime';
import { FONT_FAMILIES } from '../../ui/fonts';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField, type TextInputHandle } from '../../ui/TextField';
import { createStylesHook, SPACING } from '../../ui/theme';
import { deleteNote, saveNoteField, type NoteField } from './noteActions';

/** The title's counter appears from this length. */
const TITLE_COUNTER_MIN_LENGTH = 60;

/** `111 / 20,000`, joined by no-break spaces. */
function formatCounter(length: number, maxLength: number): string {
  return `${formatNumber(length)}\u00A0/\u00A0${formatNumber(maxLength)}`;
}

interface NoteEditorProps {
  noteId: string;
  title: string;
  body: string;
  onBeforeDelete: () => void;
}

/** The fields show the stored note, so every editor of one note shows the same text. */
export function NoteEditor({ noteId, title, body, onBeforeDelete }: NoteEditorProps): ReactNode {
  const runtime = useRuntime();
  const { showToast, density } = useToolHost();
  const styles = useStyles();
  const notes = useCollection(notesCollection);
  const readClipboard = useClipboardReader();
  const titleRef = useRef<TextInputHandle>(null);
  const bodyRef = useRef<TextInputHandle>(null);
  const selectionRef = useRef<{ start: number; end: number }>(null);
  const [errors, setErrors] = useState<Partial<Record<NoteField, string | null>>>({});
  const isBlank = title === '' && body === '';
  const hasFooter = useIsTallScreen();
  useToolHeader({ title: isBlank ? 'New note' : 'Note' });

  // A new note is ready for typing, except in a window, where the keyboard would cover the game.
  const [shouldFocusOnMount] = useState(isBlank && density === 'regular');
  useEffect(() => {
    if (shouldFocusOnMount) bodyRef.current?.focus();
  }, [shouldFocusOnMount]);

  function saveField(field: NoteField, text: string): void {
    setErrors({ [field]: saveNoteField(runtime, noteId, field, text) });
  }

  /** Android reports a selection at index 0 before the field is touched, so it needs focus. */
  function getSelection(bodyLength: number): { start: number; end: number } {
    const selection = bodyRef.current?.isFocused() ? selectionRef.current : null;
    return selection ?? { start: bodyLength, end: bodyLength };
  }

  async function copyText(): Promise<void> {
    const { start, end } = getSelection(body.length);
    await runtime.services.clipboard.setText(body.slice(start, end) || body || title);
    showToast({ message: start === end ? 'Note copied' : 'Selection copied' });
  }

  async function pasteText(): Promise<void> {
    const text = await readClipboard(() =>
      [titleRef, bodyRef].some(({ current }) => current?.isFocused()),
    );
    if (text === '') return showToast({ message: 'There’s no text to paste' });
    if (titleRef.current?.isFocused()) return saveField('title', title + text.replace(/\s+/g, ' '));
    const currentBody = notes.get(noteId)?.body ?? '';
    const { start, end } = getSelection(currentBody.length);
    saveField('body', currentBody.slice(0, start) + text + currentBody.slice(end));
  }

  const confirmDelete = useDeleteAction(
    { title: 'Delete this note?', message: 'This can’t be undone.' },
    () => {
      onBeforeDelete();
      deleteNote(runtime, noteId);
    },
  );

  const showClipboardError = (): void => showToast({ message: 'The clipboard isn’t available' });
  const buttons = (
    <Row gap={0}>
      <IconButton
        icon={copyIcon}
        label="Copy"
        disabled={isBlank}
        onPress={() => void copyText().catch(showClipboardError)}
      />
      <IconButton
        icon={clipboardPasteIcon}
        label="Paste"
        onPress={() => void pasteText().catch(showClipboardError)}
      />
      <IconButton icon={trashIcon} label="Delete" disabled={isBlank} onPress={confirmDelete} />
    </Row>
  );
  const header = (
    <Row gap={SPACING.xs} style={styles.titleRow}>
      <TextField
        ref={titleRef}
        label="Title"
        placeholder="Title"
        returnKeyType="next"
        value={title}
        error={errors.title}
        onChangeText={(text) => saveField('title', text)}
        onSubmitEditing={() => bodyRef.current?.focus()}
        containerStyle={styles.fill}
        style={styles.titleInput}
      />
      {!hasFooter && buttons}
    </Row>
  );

  return (
    <Screen header={header}>
      <Fill style={styles.body}>
        <TextField
          ref={bodyRef}
          label="Note text"
          placeholder="Write something. It saves as you type."
          multiline
          value={body}
          error={errors.body}
          onChangeText={(text) => saveField('body', text)}
          onSelectionChange={({ nativeEvent }) => {
            selectionRef.current = nativeEvent.selection;
          }}
          containerStyle={styles.fill}
        />
        <Row style={styles.statusRow}>
          <Fill>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {title.length >= TITLE_COUNTER_MIN_LENGTH &&
                `Title ${formatCounter(title.length, MAX_NOTE_TITLE_LENGTH)} · Text\u00A0`}
              {formatCounter(body.length, MAX_NOTE_BODY_LENGTH)}
            </Text>
          </Fill>
          {hasFooter && buttons}
        </Row>
      </Fill>
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter, isCompact }) => ({
  fill: { flex: 1 },
  titleRow: { alignItems: 'flex-start' },
  titleInput: { fontFamily: FONT_FAMILIES.semibold },
  body: { paddingHorizontal: gutter, paddingTop: isCompact ? SPACING.xs : 0 },
  statusRow: { paddingVertical: isCompact ? 2 : SPACING.xs },
}));

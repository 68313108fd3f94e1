import clipboardPasteIcon from '@iconify-icons/lucide/clipboard-paste';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useClipboardReader } from '../features/clipboard/useClipboardReader';
import { useToolHeader } from '../host/useToolHeader';
import { useToolHost } from '../host/ToolHost';
import type { ToolRoute } from '../host/toolRoutes';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { Screen, ScrollBody } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SPACING } from '../ui/theme';
import type { TextInputHandle } from '../ui/TextField';
import { RecentResultChips } from './RecentResultChips';
import type { SearchResultListProps } from './SearchResultList';

const EXAMPLES_MIN_WIDTH = 345;

/** Defers every tool's search code until the first keystroke, to keep it out of start-up. */
function LazySearchResultList(props: SearchResultListProps): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { SearchResultList } = require('./SearchResultList') as typeof import('./SearchResultList');
  return <SearchResultList {...props} />;
}

interface SearchPanelProps {
  onOpenRoute: (route: ToolRoute) => void;
  /** A control beside the field. */
  accessory?: ReactNode;
  /** Shown until the player types. */
  children: ReactNode;
}

/** The one search box of Home and of the tool switcher. */
export function SearchPanel({ onOpenRoute, accessory, children }: SearchPanelProps): ReactNode {
  const { showToast, contentSize } = useToolHost();
  const readClipboard = useClipboardReader();
  const inputRef = useRef<TextInputHandle>(null);
  const [text, setText] = useState('');
  const query = text.trim();
  const hasRoomForExamples =
    !accessory && contentSize.width >= EXAMPLES_MIN_WIDTH * PixelRatio.getFontScale();
  useToolHeader({ onBack: text === '' ? undefined : () => setText('') });

  async function pasteText(): Promise<void> {
    const clipboardText = await readClipboard(() => inputRef.current?.isFocused() ?? false);
    if (clipboardText.trim() === '') showToast({ message: 'There’s no text to paste.' });
    else setText(clipboardText);
  }

  const openRoute = useCallback(
    (route: ToolRoute) => {
      inputRef.current?.blur();
      onOpenRoute(route);
    },
    [onOpenRoute],
  );

  const header = (
    <Row gap={SPACING.xs}>
      <SearchField
        ref={inputRef}
        label="Search everything"
        placeholder={hasRoomForExamples ? 'Item, clue, quest, place or sum' : 'Search'}
        value={text}
        onChangeText={setText}
        trailing={
          <IconButton
            icon={clipboardPasteIcon}
            label="Paste"
            onPress={() => void pasteText()}
            style={styles.pasteButton}
          />
        }
        containerStyle={styles.field}
      />
      {accessory}
    </Row>
  );
  return (
    <Screen header={header}>
      {query === '' ? (
        <ScrollBody>
          <RecentResultChips onOpenRoute={openRoute} />
          {children}
        </ScrollBody>
      ) : (
        <LazySearchResultList text={query} onOpenRoute={openRoute} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, pasteButton: { marginVertical: -1 } });

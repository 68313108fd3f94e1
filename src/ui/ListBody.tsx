import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { RESIZE_HANDLE_SIZE } from './resizeHandle';
import { createStylesHook, useTheme } from './theme';

/** In dp. FlashList's default of 250 draws more rows ahead than a window shows. */
const WINDOW_DRAW_DISTANCE = 100;
/** FlashList's default keeps the first visible row in place, which hides new results above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

type ListRef = RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>;

const ListRefContext = createContext<ListRef | null>(null);

/** FlashList 2.3.3 throws when a cell reports its layout after the list has become shorter. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const listRef = useContext(ListRefContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (listRef?.current?.getLayout(index) !== undefined) onLayout?.(event);
      }}
    />
  );
}

interface ListBodyProps<Item> extends FlashListProps<Item> {
  /** A change scrolls the list to its top. Pass the search text or the filter. */
  scrollResetKey?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list without a gutter: `ListRow`s pad themselves. */
export function ListBody<Item>({
  scrollResetKey,
  ref,
  contentContainerStyle,
  ...props
}: ListBodyProps<Item>): ReactNode {
  const { isCompact } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current as FlashListRef<Item>);

  const previousKeyRef = useRef(scrollResetKey);
  useEffect(() => {
    if (previousKeyRef.current !== scrollResetKey) listRef.current?.scrollToTop();
    previousKeyRef.current = scrollResetKey;
  }, [scrollResetKey]);

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        drawDistance={isCompact ? WINDOW_DRAW_DISTANCE : undefined}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        persistentScrollbar={isCompact}
        contentContainerStyle={[useStyles().content, contentContainerStyle]}
        {...props}
      />
    </ListRefContext>
  );
}

const useStyles = createStylesHook(({ gap, isCompact }) => ({
  // A window's last row can scroll above the resize handle.
  content: { paddingBottom: isCompact ? RESIZE_HANDLE_SIZE : gap },
}));

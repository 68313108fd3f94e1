import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createStylesHook, MAX_CONTENT_WIDTH, SPACING } from './theme';

interface ScreenProps {
  /** Fixed above the body: search fields, tabs and filters. */
  header?: ReactNode;
  /** Fixed below the body: the main action or the data's age. */
  footer?: ReactNode;
  /** Usually one `ScrollBody` or `ListBody`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header ? <View style={styles.header}>{header}</View> : null}
      <View style={styles.body}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** Scrolling content inside the gutter, with the theme's gap between its children. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    />
  );
}

interface ListBodyProps<Item> extends FlashListProps<Item> {
  /** A change scrolls the list to its top. Pass the search text or the filter. */
  scrollResetKey?: string;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list without a gutter: `ListRow`s pad themselves. */
export function ListBody<Item>({ scrollResetKey, ref, ...props }: ListBodyProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => listRef.current as FlashListRef<Item>);

  const previousKeyRef = useRef(scrollResetKey);
  useEffect(() => {
    if (previousKeyRef.current !== scrollResetKey) listRef.current?.scrollToTop();
    previousKeyRef.current = scrollResetKey;
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      // The default keeps the first visible row in place, which hides new results above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useStyles().listContent}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ gutter, gap, isCompact }) => ({
  screen: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    paddingHorizontal: gutter,
    paddingTop: SPACING.xs,
    paddingBottom: isCompact ? 0 : SPACING.sm,
    gap: isCompact ? gap : SPACING.sm,
  },
  body: { flex: 1 },
  footer: { paddingHorizontal: gutter, paddingVertical: isCompact ? SPACING.xs : SPACING.md, gap },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingTop: SPACING.xs,
    paddingBottom: isCompact ? SPACING.xs : gutter,
    gap,
  },
  listContent: { paddingBottom: gap },
}));

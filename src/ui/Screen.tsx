import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createStylesHook, MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';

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
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A window's edge can fall between two rows, and nothing else then shows that more follow.
      persistentScrollbar={isCompact}
      {...props}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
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
  footer: {
    paddingHorizontal: gutter,
    paddingTop: isCompact ? SPACING.xs : SPACING.md,
    paddingBottom: isCompact ? SPACING.sm : SPACING.md,
    gap,
  },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingTop: SPACING.xs,
    paddingBottom: isCompact ? SPACING.xs : gutter,
    gap,
  },
}));

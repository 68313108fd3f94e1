import chevronDownIcon from '@iconify-icons/lucide/chevron-down';
import xIcon from '@iconify-icons/lucide/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../layout';
import { Text } from '../Text';
import { createStylesHook, SPACING, useTheme } from '../theme';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** The height of the system's navigation bar, which the sheet extends under. */
  bottomInset: number;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet inside the current surface. `Modal` would need an Activity. */
export function Sheet({ title, onDismiss, bottomInset, footer, children }: SheetProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable
        accessible={false}
        aria-hidden
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom: bottomInset }]}
      >
        <Row style={styles.titleRow}>
          <Fill style={styles.title}>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Fill>
          {/* In a window, a second cross would sit right below the one that closes the window. */}
          <IconButton
            icon={isCompact ? chevronDownIcon : xIcon}
            label="Dismiss"
            onPress={onDismiss}
          />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" persistentScrollbar style={styles.body}>
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter, isCompact }) => ({
  backdrop: { backgroundColor: '#00000099', justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: isCompact ? '100%' : '88%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: isCompact ? SPACING.md : SPACING.xl,
    borderTopRightRadius: isCompact ? SPACING.md : SPACING.xl,
  },
  titleRow: {
    paddingLeft: gutter,
    paddingRight: isCompact ? 0 : SPACING.xs,
    paddingTop: isCompact ? 0 : SPACING.sm,
  },
  title: { paddingVertical: isCompact ? SPACING.sm : SPACING.xs },
  body: { flexGrow: 0 },
}));

import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Toast } from '../../host/ToolHost';
import { Button } from '../Button';
import { Fill, Row } from '../layout';
import { Text } from '../Text';
import { createStylesHook, RADIUS, SPACING } from '../theme';

const TOAST_DURATION_MS = 3000;
const TOAST_WITH_ACTION_DURATION_MS = 7000;

interface ToastBarProps {
  toast: Toast;
  bottomInset: number;
  onDismiss: () => void;
}

export function ToastBar({ toast, bottomInset, onDismiss }: ToastBarProps): ReactNode {
  const styles = useStyles();
  const { message, action } = toast;

  useEffect(() => {
    const timer = setTimeout(
      onDismiss,
      toast.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <View style={[styles.container, { bottom: bottomInset }]}>
      <Row role="alert" aria-live="polite" style={[styles.bar, !action && styles.untouchable]}>
        <Fill style={styles.message}>
          <Text variant="smallStrong">{message}</Text>
        </Fill>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter, touchSize, isCompact }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    // Clears a screen's footer button. A window has no room for that.
    marginBottom: isCompact ? 0 : touchSize + SPACING.md,
    padding: gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    minHeight: touchSize,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.textMuted,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
  untouchable: { pointerEvents: 'none' },
  message: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));

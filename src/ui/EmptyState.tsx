import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconData } from '../host/ToolHost';
import { useIsTallScreen } from '../host/useIsTallScreen';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconData;
  title: string;
  /** Names the cause or the next action. */
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Further choices, below the action. */
  children?: ReactNode;
}

/** An empty, first-use or error state. It centres itself in the free space of its parent. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const { isCompact } = useTheme();
  const hasRoomForIcon = useIsTallScreen();
  const styles = useStyles();
  return (
    <View style={styles.container} aria-live="polite">
      {hasRoomForIcon && (
        <View style={styles.iconDisc}>
          <Icon icon={icon} size={36} color="accent" />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text
          variant={isCompact ? 'small' : 'body'}
          color="textMuted"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isCompact }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: isCompact ? SPACING.sm : SPACING.xl,
    gap: isCompact ? 2 : SPACING.sm,
  },
  iconDisc: {
    width: 76,
    height: 76,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  action: { marginTop: isCompact ? 6 : SPACING.md, paddingHorizontal: SPACING.xl },
}));

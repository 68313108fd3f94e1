import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconData } from '../../../host/ToolHost';
import { Icon } from '../../../ui/Icon';
import { Card } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook, RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface ShortcutProps {
  icon: IconData;
  label: string;
  /** Shown on the full screen only. */
  description?: string;
  onPress: () => void;
}

export function Shortcut({ icon, label, description, onPress }: ShortcutProps): ReactNode {
  const { isCompact } = useTheme();
  const styles = useStyles();
  if (isCompact) {
    return (
      <Touchable onPress={onPress} style={styles.compactButton}>
        <Icon icon={icon} color="accent" />
        <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <Icon icon={icon} size={32} color="positive" />
        <View>
          <Text variant="strong">{label}</Text>
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ touchSize }) => ({
  compactButton: {
    flexGrow: 1,
    minWidth: touchSize,
    minHeight: touchSize + 4,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { flex: 1, borderRadius: RADIUS.card },
  card: { flexGrow: 1 },
}));

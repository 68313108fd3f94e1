import infoIcon from '@iconify-icons/lucide/info';
import triangleAlertIcon from '@iconify-icons/lucide/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconData } from '../host/ToolHost';
import { useHasStackedLayout } from './adaptiveLayout';
import { Button } from './Button';
import { applyAlpha } from './colors';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from './theme';

const TONE_COLORS = {
  info: 'info',
  warning: 'accent',
  negative: 'negative',
  positive: 'positive',
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconData;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = TONE_COLORS[tone];
  const isProblem = tone === 'warning' || tone === 'negative';
  const isActionBelow = useHasStackedLayout();
  const button = action && (
    <Button
      variant="text"
      label={action.label}
      onPress={action.onPress}
      style={isActionBelow ? styles.actionBelow : styles.actionBeside}
    />
  );
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { borderColor: applyAlpha(colors[color], 0.45) }]}
    >
      <Row>
        <Icon icon={icon ?? (isProblem ? triangleAlertIcon : infoIcon)} size={18} color={color} />
        <Fill style={[styles.message, (!action || isActionBelow) && styles.fullWidthMessage]}>
          <Text variant="small">{message}</Text>
        </Fill>
        {!isActionBelow && button}
      </Row>
      {isActionBelow && button}
    </View>
  );
}

const useStyles = createStylesHook(({ cardColor, isCompact }) => ({
  banner: {
    backgroundColor: cardColor,
    borderWidth: 1,
    paddingLeft: isCompact ? SPACING.sm : SPACING.md,
    borderRadius: isCompact ? RADIUS.small : RADIUS.card,
  },
  message: { paddingVertical: isCompact ? SPACING.xs : SPACING.md },
  fullWidthMessage: { paddingRight: SPACING.md },
  actionBeside: { maxWidth: '45%' },
  actionBelow: { alignSelf: 'flex-end' },
}));

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToolHost } from '../../host/ToolHost';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING, useTheme } from '../../ui/theme';
import { WindowsIllustration } from './WindowsIllustration';

const LANDSCAPE_ILLUSTRATION_WIDTH = 300;

/** The illustration with a headline below it, or beside it in landscape. */
export function ProHero({ title, message }: { title: string; message: string }): ReactNode {
  const styles = useStyles();
  const { gutter } = useTheme();
  const { width, height } = useToolHost().contentSize;
  const isLandscape = width > height && width >= 2 * LANDSCAPE_ILLUSTRATION_WIDTH;
  const align = isLandscape ? 'left' : 'center';
  return (
    <View style={[styles.hero, isLandscape && styles.landscapeHero]}>
      <WindowsIllustration
        width={isLandscape ? LANDSCAPE_ILLUSTRATION_WIDTH : width - 2 * gutter}
      />
      <View style={[styles.headline, isLandscape && styles.landscapeHeadline]} aria-live="polite">
        <Text role="heading" variant="title" align={align} style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" align={align}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  hero: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  landscapeHero: { flexDirection: 'row', alignItems: 'center' },
  headline: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  landscapeHeadline: { flex: 1 },
  title: { fontSize: 28, lineHeight: 34 },
}));

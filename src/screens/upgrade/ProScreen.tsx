import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToolHost } from '../../host/ToolHost';
import { useHasTwoPanes } from '../../ui/adaptiveLayout';
import { Fill } from '../../ui/layout';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { WindowsIllustration } from './WindowsIllustration';

const SIDE_ILLUSTRATION_WIDTH = 300;

interface ProScreenProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The illustration and a headline, with `children` below them, or beside them in landscape. */
export function ProScreen({ title, message, footer, children }: ProScreenProps): ReactNode {
  const { gutter } = useTheme();
  const { width } = useToolHost().contentSize;
  const hasTwoPanes = useHasTwoPanes();
  const hero = (
    <View style={styles.hero}>
      <WindowsIllustration width={hasTwoPanes ? SIDE_ILLUSTRATION_WIDTH : width - 2 * gutter} />
      <View style={styles.headline} aria-live="polite">
        <Text role="heading" variant="title" align="center" style={!hasTwoPanes && styles.title}>
          {title}
        </Text>
        <Text variant={hasTwoPanes ? 'small' : 'body'} color="textMuted" align="center">
          {message}
        </Text>
      </View>
    </View>
  );

  if (!hasTwoPanes) {
    return (
      <Screen footer={footer}>
        <ScrollBody>
          {hero}
          {children}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.panes}>
        <ScrollBody style={{ flexGrow: 0, width: SIDE_ILLUSTRATION_WIDTH + 2 * gutter }}>
          {hero}
        </ScrollBody>
        <Fill>
          <Screen footer={footer}>
            <ScrollBody>{children}</ScrollBody>
          </Screen>
        </Fill>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  hero: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  headline: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  title: { fontSize: 28, lineHeight: 34 },
});

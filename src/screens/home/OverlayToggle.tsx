import pictureInPictureIcon from '@iconify-icons/lucide/picture-in-picture-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useToolHost } from '../../host/ToolHost';
import { getOverlayStore } from '../../overlay/overlayStore';
import { useIsOverlaySupported, useOpenWindows } from '../../overlay/useOpenWindows';
import { stopOverlay } from '../../overlay/windowActions';
import { useRuntime } from '../../services/runtime';
import { applyAlpha } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { SwitchMark } from '../../ui/toggles';
import { Touchable } from '../../ui/Touchable';

/** The label opens Overlay control; the switch starts and stops the overlay. */
export function OverlayToggle(): ReactNode {
  const runtime = useRuntime();
  const { openApp } = useToolHost();
  const { colors } = useTheme();
  const openWindows = useOpenWindows();
  const windowCount = useStore(getOverlayStore(runtime), ({ windows }) => windows.length);
  if (!useIsOverlaySupported()) return null;

  const isRunning = windowCount > 0;
  const color = isRunning ? 'accent' : 'textMuted';
  return (
    <Row
      gap={0}
      style={[
        styles.pill,
        { backgroundColor: isRunning ? applyAlpha(colors.accent, 0.14) : colors.surface },
      ]}
    >
      <Touchable
        aria-label="Overlay control"
        onPress={() => openApp('overlay')}
        style={styles.labelButton}
      >
        <Icon icon={pictureInPictureIcon} size={16} color={color} />
        <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.2}>
          {isRunning ? `Overlay · ${windowCount}` : 'Overlay'}
        </Text>
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Overlay"
        aria-checked={isRunning}
        onPress={() => (isRunning ? stopOverlay(runtime) : void openWindows('restore'))}
        style={styles.switchButton}
      >
        <SwitchMark isChecked={isRunning} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  labelButton: {
    height: 48,
    paddingLeft: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  switchButton: { height: 48, paddingHorizontal: SPACING.sm, justifyContent: 'center' },
});

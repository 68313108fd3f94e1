import minusIcon from '@iconify-icons/lucide/minus';
import plusIcon from '@iconify-icons/lucide/plus';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { applyAlpha, COLORS } from '../../../ui/colors';
import { IconButton } from '../../../ui/IconButton';
import { RADIUS, ThemeContext, THEMES, useTheme } from '../../../ui/theme';
import type { CameraController } from './cameraController';

interface MapThemeProps {
  /** False restores the surrounding theme without remounting `children`. */
  isEnabled?: boolean;
  children: ReactNode;
}

/** Whatever lies over the map is dark, also in the light theme. */
export function MapTheme({ isEnabled = true, children }: MapThemeProps): ReactNode {
  const theme = useTheme();
  const mapTheme = theme.isCompact ? THEMES.window : THEMES.dark;
  return <ThemeContext value={isEnabled ? mapTheme : theme}>{children}</ThemeContext>;
}

export function MapIconButton({ style, ...props }: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton color="text" {...props} style={[styles.control, style]} />;
}

export function MapButton({ style, ...props }: ComponentProps<typeof Button>): ReactNode {
  return <Button variant="secondary" {...props} style={[styles.control, style]} />;
}

interface ZoomButtonsProps {
  controller: CameraController;
  style?: StyleProp<ViewStyle>;
}

export function ZoomButtons({ controller, style }: ZoomButtonsProps): ReactNode {
  const canZoomIn = useStore(controller.store, (state) => state.canZoomIn);
  const canZoomOut = useStore(controller.store, (state) => state.canZoomOut);
  return (
    <View style={[styles.control, style]}>
      <IconButton
        icon={plusIcon}
        label="Zoom in"
        color="text"
        disabled={!canZoomIn}
        onPress={() => controller.zoomBy(2)}
      />
      <IconButton
        icon={minusIcon}
        label="Zoom out"
        color="text"
        disabled={!canZoomOut}
        onPress={() => controller.zoomBy(0.5)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    borderRadius: RADIUS.pill,
    backgroundColor: applyAlpha(COLORS.dark.surface, 0.94),
    // The outline separates a control from the black around dungeons.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.dark.iconBackground,
  },
});

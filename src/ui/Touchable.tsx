import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../services/runtime';
import { applyAlpha } from './colors';
import { useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a ripple on press, a haptic on long press, dimmed when disabled. */
export function Touchable({ style, onLongPress, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const { device } = useServices();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: applyAlpha(colors.text, 0.16), foreground: true }}
      onLongPress={
        onLongPress &&
        ((event) => {
          device.triggerHaptic();
          onLongPress(event);
        })
      }
      {...props}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});

import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { clamp } from '../game/clamp';
import { ProgressBar } from './progress';
import { createStylesHook, RADIUS } from './theme';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({ label, value, min, max, step, onChange }: SliderProps): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const trackLeftRef = useRef(0);
  const fraction = (value - min) / (max - min);

  function changeValue(requestedValue: number): void {
    const steppedValue = clamp(Math.round(requestedValue / step) * step, min, max);
    if (steppedValue !== value) onChange(steppedValue);
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    changeValue(min + ((nativeEvent.pageX - trackLeftRef.current) / trackWidth) * (max - min));
  }

  /** Returning true keeps the surrounding scroll view from taking the gesture. */
  function handleGrant(event: GestureResponderEvent): boolean {
    trackLeftRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
    handleMove(event);
    return true;
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? step : -step))
      }
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      style={styles.touchTarget}
    >
      <View aria-hidden style={styles.track}>
        <ProgressBar fraction={fraction} />
        <View style={[styles.thumb, { left: fraction * trackWidth }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, touchSize }) => ({
  touchTarget: { height: touchSize, justifyContent: 'center' },
  track: {
    height: THUMB_SIZE,
    paddingHorizontal: THUMB_SIZE / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));

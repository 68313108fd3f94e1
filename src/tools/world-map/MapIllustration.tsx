import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

/** A folded map with a route to a pin. */
export function MapIllustration({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  const { parchment, onParchment } = colors;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.7} viewBox="0 0 200 140">
        <Path
          d="M10 32 70 18l60 14 60-14v104l-60 14-60-14-60 14z"
          fill={parchment}
          stroke={colors.border}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path
          d="M11 88c16-10 24 4 38 6s14 18 21 27l-59 14zM150 28c0 16 14 14 20 26s12 12 19 10V19z"
          fill="#7C9CC0"
        />
        <G fill="#7F9A55">
          <Path d="m28 62 8-17 8 17zM44 54l7-15 7 15zM142 116l8-17 8 17zM160 108l7-15 7 15z" />
        </G>
        <Path
          d="m78 54 10-16 7 10 5-6 9 14"
          fill="none"
          stroke={onParchment}
          strokeOpacity={0.45}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Path d="m70 18 60 14v104l-60-14z" fill={onParchment} fillOpacity={0.1} />
        <Path
          d="M46 78c20-10 28 26 52 22s20-20 36-22"
          fill="none"
          stroke="#A82D1C"
          strokeWidth={3}
          strokeDasharray={[1, 7]}
          strokeLinecap="round"
        />
        <Path
          d="M136 76s-18-18-18-31a18 18 0 0 1 36 0c0 13-18 31-18 31z"
          fill="#F2C14E"
          stroke={onParchment}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={136} cy={45} r={6.5} fill={onParchment} />
      </Svg>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

/** A mid-tone square behind a sprite or icon. Some game sprites are black. */
export function IconPlate({ size, children }: { size?: number; children: ReactNode }): ReactNode {
  const { colors, plateSize } = useTheme();
  const side = size ?? plateSize;
  return (
    <View
      aria-hidden
      style={{
        width: side,
        height: side,
        borderRadius: side / 4,
        backgroundColor: colors.iconBackground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import type { IconData } from '../host/ToolHost';
import type { ColorName } from './colors';
import { useTheme } from './theme';

interface IconProps {
  icon: IconData;
  size?: number;
  color?: ColorName;
  /** Fills an outline icon, such as the star of a favourite. */
  isFilled?: boolean;
}

const parsedIcons = new Map<string, JsxAST | null>();

function parseIcon({ body, width = 24, height = 24 }: IconData, isFilled: boolean): JsxAST | null {
  const markup = isFilled ? body.replace('fill="none"', 'fill="currentColor"') : body;
  const ast =
    parsedIcons.get(markup) ?? parse(`<svg viewBox="0 0 ${width} ${height}">${markup}</svg>`);
  parsedIcons.set(markup, ast);
  return ast;
}

/** A decorative vector icon; the surrounding control carries the accessibility label. */
export const Icon = memo(function Icon({
  icon,
  size = 20,
  color = 'textMuted',
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <SvgAst
        ast={parseIcon(icon, isFilled)}
        override={{ width: size, height: size, color: colors[color] }}
      />
    </View>
  );
});

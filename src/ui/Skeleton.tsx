import { useEffect, useState, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useHasTwoPanes } from './adaptiveLayout';
import { Fill, Row } from './layout';
import { RADIUS, SPACING, useTheme } from './theme';

/** A faster response shows no skeleton, which would only flicker. */
const APPEARANCE_DELAY_MS = 200;

/** Wraps `SkeletonBlock`s in the shape of the content. It is static: a window runs no loops. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { gap } = useTheme();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible aria-label="Loading" aria-busy style={{ gap, opacity: isShown ? 1 : 0 }}>
      {children}
    </View>
  );
}

export function SkeletonBlock({
  height,
  width,
}: {
  height: number;
  width?: DimensionValue;
}): ReactNode {
  const { colors, isCompact } = useTheme();
  const backgroundColor = isCompact ? colors.iconBackground : colors.surfaceRaised;
  const borderRadius = height > 48 ? RADIUS.card : RADIUS.small;
  return <View style={{ height, width, borderRadius, backgroundColor }} />;
}

/** The shape of a list of `ListRow`s with icons. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactNode {
  const { plateSize } = useTheme();
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap={SPACING.md} style={{ paddingVertical: SPACING.xs }}>
      <SkeletonBlock width={plateSize} height={plateSize} />
      <Fill style={{ gap: 6 }}>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock width="35%" height={10} />
      </Fill>
    </Row>
  ));
}

interface SkeletonPanesProps {
  summary: ReactNode;
  children: ReactNode;
}

/** Puts `summary` above `children`, or beside them on a screen that has two panes. */
export function SkeletonPanes({ summary, children }: SkeletonPanesProps): ReactNode {
  const { gap } = useTheme();
  const hasTwoPanes = useHasTwoPanes();
  return hasTwoPanes ? (
    <Row gap={gap} style={{ alignItems: 'flex-start' }}>
      <Fill style={{ gap }}>{summary}</Fill>
      <Fill style={{ gap }}>{children}</Fill>
    </Row>
  ) : (
    <>
      {summary}
      {children}
    </>
  );
}

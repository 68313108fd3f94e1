import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fill } from '../../ui/layout';

interface CoveredProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides `children` without unmounting them, so that a WebView keeps its history. */
export function Covered({ isCovered, children }: CoveredProps): ReactNode {
  return (
    <Fill aria-hidden={isCovered} style={isCovered && styles.covered}>
      {children}
    </Fill>
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });

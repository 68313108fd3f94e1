import { useLayoutEffect, useRef } from 'react';
import { useToolHost, type ToolHeader } from './ToolHost';

/** Sets the host's header while the calling component is mounted. `header` needs no memoisation. */
export function useToolHeader(header: ToolHeader): void {
  const { setHeader } = useToolHost();
  const latestHeaderRef = useRef(header);
  useLayoutEffect(() => {
    latestHeaderRef.current = header;
  });

  const { title } = header;
  const { icon, label, isActive } = header.action ?? {};
  const { width, height } = header.windowSize ?? {};
  const hasBackHandler = header.onBack !== undefined;

  useLayoutEffect(() => {
    const onPress = (): void => latestHeaderRef.current.action?.onPress();
    const onBack = (): void => latestHeaderRef.current.onBack?.();
    setHeader({
      title,
      action: icon && label ? { icon, label, isActive, onPress } : undefined,
      onBack: hasBackHandler ? onBack : undefined,
      windowSize: { width, height },
    });
    return () => setHeader({});
  }, [setHeader, title, icon, label, isActive, hasBackHandler, width, height]);
}

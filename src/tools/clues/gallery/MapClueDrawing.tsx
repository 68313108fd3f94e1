import { useState, type ReactNode } from 'react';
import { Image, type ImageStyle } from 'react-native';
import type { Clue } from '../../../game/clue';
import { useServices } from '../../../services/runtime';

interface MapClueDrawingProps {
  clue: Clue;
  style: ImageStyle;
  /** Shown when the clue has no drawing, or when it is neither cached nor reachable. */
  fallback: ReactNode;
}

/** `Image` keeps the drawing in its disk cache after the first load. */
export function MapClueDrawing({ clue, style, fallback }: MapClueDrawingProps): ReactNode {
  const { getGameImageUrl } = useServices();
  // A recycled list cell keeps its state, so the failure is stored with its name.
  const [failedName, setFailedName] = useState<string | null>(null);
  const { drawingName } = clue;
  if (drawingName === undefined || drawingName === failedName) return fallback;
  return (
    <Image
      accessible
      aria-label="The clue's drawing"
      source={{ uri: getGameImageUrl('map-clues', drawingName) }}

      onError={() => setFailedName(drawingName)}
      style={style}
    />
  );
}

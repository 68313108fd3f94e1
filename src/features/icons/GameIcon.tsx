import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import type { IconData } from '../../host/ToolHost';
import { useServices } from '../../services/runtime';
import type { GameImageKind } from '../../services/Services';
import { Icon } from '../../ui/Icon';
import { IconPlate } from '../../ui/IconPlate';
import { useTheme } from '../../ui/theme';

interface GameIconProps {
  kind: GameImageKind;
  /** Null shows the fallback without a request. */
  id: string | number | null;
  fallbackIcon: IconData;
  /** The side of the plate in dp. */
  size?: number;
  /** The sprite's share of the plate's side. */
  spriteScale?: number;
}

/** A game sprite from the backend, or a vector icon when the sprite cannot be loaded. */
export function GameIcon({
  kind,
  id,
  fallbackIcon,
  size,
  spriteScale = 0.72,
}: GameIconProps): ReactNode {
  const { getGameImageUrl } = useServices();
  const { plateSize } = useTheme();
  // A recycled list row keeps its state, so the failure is stored with its URL.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = id === null ? null : getGameImageUrl(kind, id);
  const side = size ?? plateSize;

  return (
    <IconPlate size={side}>
      {url === null || url === failedUrl ? (
        <Icon icon={fallbackIcon} size={side * 0.6} color="text" />
      ) : (
        <Image
          source={{ uri: url }}
          style={{ width: side * spriteScale, height: side * spriteScale }}
          resizeMode="contain"
          fadeDuration={0}
          onError={() => setFailedUrl(url)}
        />
      )}
    </IconPlate>
  );
}

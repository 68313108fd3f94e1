import scrollUnfurledIcon from '@iconify-icons/game-icons/scroll-unfurled';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';

interface ArticleImageProps {
  url: string | null;
  style: StyleProp<ViewStyle>;
}

/** The picture, or an icon when there is none or it cannot be loaded. */
export function ArticleImage({ url, style }: ArticleImageProps): ReactNode {
  // A recycled list row keeps its state, so the failure is stored with its URL.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      {url === null || url === failedUrl ? (
        <Icon icon={scrollUnfurledIcon} size={28} />
      ) : (
        <Image
          key={url}
          source={{ uri: url }}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
}));

import scrollUnfurledIcon from '@iconify-icons/game-icons/scroll-unfurled';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';

interface ArticleImageProps {
  url: string | null;
  style: StyleProp<ViewStyle>;
}

/** The placeholder lies under the picture, so it also shows while loading and after a failure. */
export function ArticleImage({ url, style }: ArticleImageProps): ReactNode {
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      <Icon icon={scrollUnfurledIcon} size={28} />
      {url !== null && <Image key={url} source={{ uri: url }} style={StyleSheet.absoluteFill} />}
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

import arrowLeftIcon from '@iconify-icons/lucide/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ToolHeader } from '../../host/ToolHost';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';

export const HEADER_HEIGHT = 56;

interface ScreenHeaderProps extends Pick<ToolHeader, 'action'> {
  title: string;
  isRoot: boolean;
  onBack: () => void;
  children: ReactNode;
}

export function ScreenHeader({
  title,
  isRoot,
  action,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row gap={0} style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconButton icon={arrowLeftIcon} label="Back" color="text" onPress={onBack} />}
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, isRoot && styles.rootTitle]}
      >
        {title}
      </Text>
      {action && <IconButton {...action} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xs,
  },
  rootHeader: { paddingHorizontal: SPACING.lg },
  title: { flex: 1, marginLeft: SPACING.xs },
  rootTitle: { marginLeft: 0, fontSize: 28, lineHeight: 34 },
});

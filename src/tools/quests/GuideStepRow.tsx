import checkIcon from '@iconify-icons/lucide/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatItem } from '../../features/requirements/ListedItem';
import { MapPinButton } from '../../features/requirements/MapPinButton';
import { applyAlpha } from '../../ui/colors';
import { Icon } from '../../ui/Icon';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatStepPinLabel } from './formatStepPinLabel';
import type { RouteStep } from './guideRoute';
import { LabelledLine, StepContent } from './StepContent';

interface GuideStepRowProps {
  questName: string;
  routeStep: RouteStep;
  index: number;
  currentIndex: number;
  onPress: () => void;
}

/** One step of the full guide, under its section's heading when it is the section's first. */
export function GuideStepRow({
  questName,
  routeStep,
  index,
  currentIndex,
  onPress,
}: GuideStepRowProps): ReactNode {
  const { step, section, isFirstInSection } = routeStep;
  const styles = useStyles();
  const isCurrent = index === currentIndex;
  return (
    <View>
      {isFirstInSection && (
        <View style={styles.section}>
          <Text role="heading" variant="title">
            {section.title}
          </Text>
          <LabelledLine label="Bring" text={section.items.map(formatItem).join(', ')} />
        </View>
      )}
      <Row gap={0} style={[styles.row, isCurrent && styles.currentRow]}>
        <Touchable
          aria-selected={isCurrent}
          onPress={onPress}
          style={[styles.step, !step.worldPoint && styles.stepWithoutPin]}
        >
          <View style={[styles.number, isCurrent && styles.currentNumber]}>
            {index < currentIndex ? (
              <Icon icon={checkIcon} size={16} color="positive" />
            ) : (
              <Text
                variant="smallStrong"
                color={isCurrent ? 'onAccent' : 'textMuted'}
                maxFontSizeMultiplier={1.3}
              >
                {index + 1}
              </Text>
            )}
          </View>
          <Fill>
            <StepContent step={step} isCurrent={isCurrent} />
          </Fill>
        </Touchable>
        <MapPinButton point={step.worldPoint} label={formatStepPinLabel(questName, index)} />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter, gap, touchSize, isCompact }) => ({
  section: { paddingHorizontal: gutter, paddingTop: gap, paddingBottom: SPACING.xs },
  row: { alignItems: 'flex-start' },
  currentRow: { backgroundColor: applyAlpha(colors.accent, 0.12) },
  step: {
    flex: 1,
    minHeight: touchSize,
    paddingLeft: gutter,
    paddingRight: SPACING.xs,
    paddingVertical: isCompact ? SPACING.sm : SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: isCompact ? SPACING.sm : SPACING.md,
  },
  stepWithoutPin: { paddingRight: gutter },
  number: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  currentNumber: { backgroundColor: colors.accent },
}));

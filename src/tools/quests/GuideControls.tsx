import previousIcon from '@iconify-icons/lucide/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToolHost } from '../../host/ToolHost';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface GuideControlsProps {
  stepIndex: number;
  stepCount: number;
  isFinished: boolean;
  onGoToStep: (stepIndex: number) => void;
  onFinish: () => void;
}

/** Previous, the position and Next, for the full screen. */
export function GuideControls(props: GuideControlsProps): ReactNode {
  const { stepIndex, stepCount, isFinished, onGoToStep, onFinish } = props;
  const isLastStep = stepIndex === stepCount - 1;
  const { navigateToToolRoot } = useToolHost();
  const nextAction = { label: 'Next', onPress: () => onGoToStep(stepIndex + 1) };
  const lastStepAction = isFinished
    ? { label: 'All quests', onPress: navigateToToolRoot }
    : { label: 'Finish', onPress: onFinish };
  return (
    <Row>
      <IconButton
        icon={previousIcon}
        label="Previous"
        color="text"
        disabled={stepIndex === 0}
        onPress={() => onGoToStep(stepIndex - 1)}
      />
      <Fill style={styles.position}>
        <Text variant="smallStrong" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {stepIndex + 1} of {stepCount}
        </Text>
        <ProgressBar fraction={(stepIndex + 1) / stepCount} height={4} />
      </Fill>
      <Button {...(isLastStep ? lastStepAction : nextAction)} style={styles.nextButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  position: { gap: SPACING.xs, paddingRight: SPACING.sm },
  nextButton: { minWidth: 128 },
});

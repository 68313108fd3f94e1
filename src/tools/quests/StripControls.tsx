import expandIcon from '@iconify-icons/lucide/chevron-down';
import previousIcon from '@iconify-icons/lucide/chevron-left';
import shrinkIcon from '@iconify-icons/lucide/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MapPinButton } from '../../features/requirements/MapPinButton';
import { useToolState } from '../../features/storage/toolState';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { formatStepPinLabel } from './formatStepPinLabel';
import { questsToolState } from './questsToolState';
import type { GuideProgress } from './useGuideProgress';

interface StripControlsProps {
  questName: string;
  progress: GuideProgress;
  /** Adds the button that changes the strip's maximum height. */
  isExpandable: boolean;
  onFinish: () => void;
}

/** A column of fixed width, so that Next has the same position on every step. */
export function StripControls(props: StripControlsProps): ReactNode {
  const { questName, progress, isExpandable, onFinish } = props;
  const { steps, stepIndex, goToStep } = progress;
  const styles = useStyles();
  const [{ isStripExpanded }, setState] = useToolState(questsToolState);
  const isLastStep = stepIndex === steps.length - 1;
  return (
    <View style={styles.controls}>
      <Button
        label={isLastStep ? 'Finish' : 'Next'}
        onPress={isLastStep ? onFinish : () => goToStep(stepIndex + 1)}
      />
      <Row gap={0} style={styles.iconButtons}>
        <IconButton
          icon={previousIcon}
          label="Previous"
          color="text"
          disabled={stepIndex === 0}
          onPress={() => goToStep(stepIndex - 1)}
          style={styles.previousButton}
        />
        <MapPinButton
          point={steps[stepIndex]?.step.worldPoint}
          label={formatStepPinLabel(questName, stepIndex)}
        />
      </Row>
      {isExpandable && (
        <Button
          variant="text"
          icon={isStripExpanded ? shrinkIcon : expandIcon}
          label={isStripExpanded ? 'Less' : 'More'}
          aria-label={isStripExpanded ? 'Show less' : 'Show more'}
          onPress={() => setState({ isStripExpanded: !isStripExpanded })}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, touchSize }) => ({
  controls: { width: 2 * touchSize, marginTop: SPACING.sm, marginRight: SPACING.sm },
  iconButtons: {
    marginTop: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  previousButton: { flexGrow: 1 },
  expandButton: { paddingLeft: 0, paddingRight: SPACING.sm, gap: 2 },
}));

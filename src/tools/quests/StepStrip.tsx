import previousIcon from '@iconify-icons/lucide/chevron-left';
import expandIcon from '@iconify-icons/lucide/chevrons-down';
import shrinkIcon from '@iconify-icons/lucide/chevrons-up';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Quest } from '../../features/quests/quests';
import { formatItem } from '../../features/requirements/ListedItem';
import { MapPinButton } from '../../features/requirements/MapPinButton';
import { useToolState } from '../../features/storage/toolState';
import { clamp } from '../../game/clamp';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Fill, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { SPACING } from '../../ui/theme';
import { formatStripTitle } from './formatStripTitle';
import { getLaterItems } from './guideRoute';
import { questsToolState } from './questsToolState';
import { LabelledLine, StepContent } from './StepContent';
import type { GuideProgress } from './useGuideProgress';

/** Below this width, Previous moves under Next. */
const MIN_WIDE_STRIP_WIDTH = 340;
const PROGRESS_BAR_HEIGHT = 2;
/** The title bar and the progress bar. */
const CHROME_HEIGHT = 40 + PROGRESS_BAR_HEIGHT;
/** Two rows of buttons. */
const MIN_TEXT_HEIGHT = 88;
/** Two rows of buttons above the resize handle. */
const MIN_NARROW_TEXT_HEIGHT = 112;
const MAX_TEXT_HEIGHT = 132;
const MAX_EXPANDED_TEXT_HEIGHT = 290;

interface StepStripProps {
  quest: Quest;
  progress: GuideProgress;
  onFinish: () => void;
}

/** One step in a window that fits its height to the text. Next stays at the top right. */
export function StepStrip({ quest, progress, onFinish }: StepStripProps): ReactNode {
  const { steps, stepIndex, goToStep } = progress;
  const { contentSize } = useToolHost();
  const [{ isStripExpanded }, setState] = useToolState(questsToolState);
  const [textHeight, setTextHeight] = useState(0);
  const isNarrow = contentSize.width < MIN_WIDE_STRIP_WIDTH;
  const minTextHeight = isNarrow ? MIN_NARROW_TEXT_HEIGHT : MIN_TEXT_HEIGHT;
  const maxTextHeight = isStripExpanded ? MAX_EXPANDED_TEXT_HEIGHT : MAX_TEXT_HEIGHT;
  useToolHeader({
    title: formatStripTitle(quest.name, `${stepIndex + 1} of ${steps.length}`, contentSize.width),
    windowSize: {
      height: CHROME_HEIGHT + clamp(Math.ceil(textHeight), minTextHeight, maxTextHeight),
    },
  });

  const routeStep = steps[stepIndex];
  if (routeStep === undefined) return null;
  const { step, isFirstInSection } = routeStep;
  const isLastStep = stepIndex === steps.length - 1;
  const previousButton = (
    <IconButton
      icon={previousIcon}
      label="Previous"
      color="text"
      disabled={stepIndex === 0}
      onPress={() => goToStep(stepIndex - 1)}
    />
  );

  return (
    <Fill>
      <ProgressBar fraction={(stepIndex + 1) / steps.length} height={PROGRESS_BAR_HEIGHT} />
      <Fill aria-live="polite" style={styles.columns}>
        <ScrollView
          // A new step starts at the top.
          key={step.id}
          persistentScrollbar
          onContentSizeChange={(_width, height) => setTextHeight(height)}
          style={styles.scroller}
          contentContainerStyle={styles.text}
        >
          <StepContent step={step} />
          {isFirstInSection && (
            <LabelledLine
              label="Needed soon"
              text={getLaterItems(routeStep).map(formatItem).join(', ')}
            />
          )}
        </ScrollView>
        <View style={[styles.controls, isNarrow && styles.narrowControls]}>
          <Row gap={0}>
            {!isNarrow && previousButton}
            <Button
              label={isLastStep ? 'Finish' : 'Next'}
              onPress={isLastStep ? onFinish : () => goToStep(stepIndex + 1)}
              style={styles.nextButton}
            />
          </Row>
          <Row gap={0} style={styles.secondaryButtons}>
            {isNarrow && previousButton}
            <MapPinButton point={step.worldPoint} label={`Step ${stepIndex + 1}`} />
            {textHeight > MAX_TEXT_HEIGHT && (
              <IconButton
                icon={isStripExpanded ? shrinkIcon : expandIcon}
                label={isStripExpanded ? 'Show less' : 'Show more'}
                color="accent"
                onPress={() => setState({ isStripExpanded: !isStripExpanded })}
              />
            )}
          </Row>
        </View>
      </Fill>
    </Fill>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  scroller: { flex: 1 },
  text: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: SPACING.sm, gap: 2 },
  controls: { paddingTop: SPACING.sm, paddingRight: SPACING.sm },
  // Two icon buttons wide.
  narrowControls: { width: 80 + SPACING.xs, paddingRight: SPACING.xs },
  secondaryButtons: { flexWrap: 'wrap' },
  nextButton: { minWidth: 72, flexGrow: 1 },
});

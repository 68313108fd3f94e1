import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Quest } from '../../features/quests/quests';
import { formatItem } from '../../features/requirements/ListedItem';
import { useToolState } from '../../features/storage/toolState';
import { clamp } from '../../game/clamp';
import { useToolHost } from '../../host/ToolHost';
import { useToolHeader } from '../../host/useToolHeader';
import { Fill } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { SPACING } from '../../ui/theme';
import { formatStripTitle } from './formatStripTitle';
import { getLaterItems } from './guideRoute';
import { questsToolState } from './questsToolState';
import { LabelledLine, StepContent } from './StepContent';
import { StripControls } from './StripControls';
import type { GuideProgress } from './useGuideProgress';

const PROGRESS_BAR_HEIGHT = 2;
/** The title bar and the progress bar. */
const CHROME_HEIGHT = 40 + PROGRESS_BAR_HEIGHT;
/** Two rows of buttons and their insets. */
const MIN_TEXT_HEIGHT = 100;
const TEXT_PADDING = SPACING.sm;
const MAX_TEXT_HEIGHT = 132;
const MAX_EXPANDED_TEXT_HEIGHT = 290;

interface StepStripProps {
  quest: Quest;
  progress: GuideProgress;
  onFinish: () => void;
}

/** One step in a window that fits its height to the text. Next stays at the top right. */
export function StepStrip({ quest, progress, onFinish }: StepStripProps): ReactNode {
  const { steps, stepIndex } = progress;
  const { contentSize } = useToolHost();
  const [{ isStripExpanded }] = useToolState(questsToolState);
  const [textHeight, setTextHeight] = useState(0);
  const maxTextHeight = isStripExpanded ? MAX_EXPANDED_TEXT_HEIGHT : MAX_TEXT_HEIGHT;
  useToolHeader({
    title: formatStripTitle(quest.name, `${stepIndex + 1} of ${steps.length}`, contentSize.width),
    windowSize: {
      height: CHROME_HEIGHT + clamp(Math.ceil(textHeight), MIN_TEXT_HEIGHT, maxTextHeight),
    },
  });

  const routeStep = steps[stepIndex];
  if (routeStep === undefined) return null;
  const { step, isFirstInSection } = routeStep;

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
        <StripControls
          questName={quest.name}
          progress={progress}
          isExpandable={textHeight - TEXT_PADDING > MAX_TEXT_HEIGHT}
          onFinish={onFinish}
        />
      </Fill>
    </Fill>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  scroller: { flex: 1 },
  text: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: TEXT_PADDING,
    gap: 2,
  },
});

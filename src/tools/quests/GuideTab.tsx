import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import type { Quest } from '../../features/quests/quests';
import { useSetQuestState } from '../../features/quests/useSetQuestState';
import { useToolHost } from '../../host/ToolHost';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Picker } from '../../ui/Picker';
import { ListBody } from '../../ui/ListBody';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { GuideCredit } from './GuideCredit';
import type { RouteStep } from './guideRoute';
import { GuideStepRow } from './GuideStepRow';
import type { GuideProgress } from './useGuideProgress';
import { VariantChooser } from './VariantChooser';

interface GuideTabProps {
  quest: Quest;
  progress: GuideProgress;
  isFinished: boolean;
}

/** The whole guide. A tap makes a step the current one, and in a window also opens the strip. */
export function GuideTab({ quest, progress, isFinished }: GuideTabProps): ReactNode {
  const { steps, stepIndex, variants, variant, goToStep, selectVariant } = progress;
  const { navigateToTool } = useToolHost();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const setQuestState = useSetQuestState();
  const listRef = useRef<FlashListRef<RouteStep>>(null);
  const [initialStepIndex] = useState(stepIndex);

  if (progress.needsVariant) {
    return (
      <ScrollBody>
        <VariantChooser progress={progress} />
      </ScrollBody>
    );
  }

  function showStep(index: number): void {
    goToStep(index);
    if (isCompact)
      navigateToTool({ toolId: 'quests', params: { questId: quest.id, view: 'steps' } });
    else void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.2 });
  }

  const isLastStep = stepIndex === steps.length - 1;
  const footer = (
    <Row>
      <Button
        variant="secondary"
        label="Previous"
        disabled={stepIndex === 0}
        onPress={() => showStep(stepIndex - 1)}
        style={styles.footerButton}
      />
      <Text variant="smallStrong" color="textMuted">
        {stepIndex + 1} of {steps.length}
      </Text>
      <Button
        label={isLastStep ? 'Finish' : 'Next'}
        disabled={isLastStep && isFinished}
        onPress={() => (isLastStep ? setQuestState(quest.id, 'finished') : showStep(stepIndex + 1))}
        style={styles.footerButton}
      />
    </Row>
  );
  const routePicker = variant !== undefined && (
    <Row style={styles.gutter}>
      <Picker
        label="Route"
        options={variants.map((name) => ({ value: name, label: name }))}
        selectedValue={variant}
        onSelect={selectVariant}
      />
    </Row>
  );

  return (
    <Screen footer={!isCompact && footer}>
      <ListBody
        ref={listRef}
        data={steps}
        initialScrollIndex={initialStepIndex > 0 ? initialStepIndex : undefined}
        keyExtractor={({ step }) => step.id}
        renderItem={({ item, index }) => (
          <GuideStepRow
            routeStep={item}
            index={index}
            currentIndex={stepIndex}
            onPress={() => showStep(index)}
          />
        )}
        ListHeaderComponent={routePicker || null}
        ListFooterComponent={<GuideCredit />}
        ListFooterComponentStyle={styles.credit}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  gutter: { paddingHorizontal: gutter },
  credit: { padding: gutter },
  footerButton: { flex: 1 },
}));

import type { FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import type { Quest } from '../../features/quests/quests';
import { Row } from '../../ui/layout';
import { ListBody } from '../../ui/ListBody';
import { Picker } from '../../ui/Picker';
import { createStylesHook, SPACING } from '../../ui/theme';
import { GuideCredit } from './GuideCredit';
import type { RouteStep } from './guideRoute';
import { GuideStepRow } from './GuideStepRow';
import { QuestCompleteCard } from './QuestCompleteCard';
import type { GuideProgress } from './useGuideProgress';

interface StepListProps {
  quest: Quest;
  progress: GuideProgress;
  isFinished: boolean;
  onPressStep: (stepIndex: number) => void;
  listRef: RefObject<FlashListRef<RouteStep> | null>;
}

/** Every step of the chosen route. The list starts at the current step. */
export function StepList({
  quest,
  progress,
  isFinished,
  onPressStep,
  listRef,
}: StepListProps): ReactNode {
  const { steps, stepIndex, variants, variant, selectVariant } = progress;
  const styles = useStyles();
  const [initialStepIndex] = useState(stepIndex);
  const [wasInitiallyFinished] = useState(isFinished);
  // The guide of a finished quest can be read again, so only its last step counts as the end.
  const isAtEnd = isFinished && stepIndex === steps.length - 1;

  // `initialScrollIndex` estimates the heights of the earlier rows; `scrollToIndex` measures them.
  function correctInitialScroll(): void {
    if (initialStepIndex > 0) void listRef.current?.scrollToIndex({ index: initialStepIndex });
  }

  function scrollToCompleteCard(): void {
    if (!wasInitiallyFinished) listRef.current?.scrollToEnd();
  }

  const footer = (
    <View style={styles.footer}>
      {isAtEnd && <QuestCompleteCard quest={quest} onLayout={scrollToCompleteCard} />}
      <GuideCredit hasSteps />
    </View>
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
    <ListBody
      ref={listRef}
      data={steps}
      initialScrollIndex={initialStepIndex > 0 ? initialStepIndex : undefined}
      onLoad={correctInitialScroll}
      keyExtractor={({ step }) => step.id}
      renderItem={({ item, index }) => (
        <GuideStepRow
          questName={quest.name}
          routeStep={item}
          index={index}
          currentIndex={isAtEnd ? steps.length : stepIndex}
          onPress={() => onPressStep(index)}
        />
      )}
      ListHeaderComponent={routePicker || null}
      ListFooterComponent={footer}
    />
  );
}

const useStyles = createStylesHook(({ gutter }) => ({
  gutter: { paddingHorizontal: gutter },
  footer: { padding: gutter, gap: SPACING.xl },
}));

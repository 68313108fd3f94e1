import bookIcon from '@iconify-icons/lucide/book-open';
import playIcon from '@iconify-icons/lucide/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useContent } from '../../features/content/content';
import { getQuestRequirements } from '../../features/quests/questProgress';
import { questsContent, type Quest } from '../../features/quests/quests';
import { useSetQuestState } from '../../features/quests/useSetQuestState';
import { STATUS_APPEARANCES } from '../../features/requirements/StatusLabel';
import { evaluateAllRequirements, type Account } from '../../game/evaluateRequirement';
import { getWikiArticleUrl } from '../../game/wikiUrls';
import { useToolHost } from '../../host/ToolHost';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { CheckboxMark } from '../../ui/toggles';
import { Touchable } from '../../ui/Touchable';
import { describeQuest } from './describeQuest';
import type { GuideProgress } from './useGuideProgress';

/** The header can truncate a longer name, so the summary repeats it. */
const MAX_HEADER_NAME_LENGTH = 18;

const STATUS_HEADLINES = {
  met: 'You meet the requirements',
  boostable: 'Possible with boosts',
  unknown: 'Some requirements unknown',
  unmet: 'Some requirements unmet',
};

interface QuestSummaryProps {
  quest: Quest;
  account: Account;
  progress: GuideProgress | null;
  onOpenGuide: () => void;
}

/** Whether the player can do the quest, and the two main actions. */
export function QuestSummary({
  quest,
  account,
  progress,
  onOpenGuide,
}: QuestSummaryProps): ReactNode {
  const { isCompact } = useTheme();
  const { openUrl } = useToolHost();
  const styles = useStyles();
  const setQuestState = useSetQuestState();
  const state = account.questStates.get(quest.id);
  const isFinished = state === 'finished';
  const status = evaluateAllRequirements(getQuestRequirements(quest, account.mode), account);
  const hasSubquests = useContent(questsContent).records.some(
    ({ parentId }) => parentId === quest.id,
  );
  const unstartedLabel = isFinished ? 'Read guide' : 'Start guide';
  const Container = isCompact ? View : Card;

  return (
    <Container style={styles.summary}>
      <View>
        {!isCompact && quest.name.length > MAX_HEADER_NAME_LENGTH && (
          <Text role="heading" variant="title">
            {quest.name}
          </Text>
        )}
        <Text variant="small" color="textMuted">
          {describeQuest(quest)}
        </Text>
        <Text
          variant="smallStrong"
          color={isFinished ? 'positive' : STATUS_APPEARANCES[status].color}
        >
          {isFinished ? 'Quest complete' : STATUS_HEADLINES[status]}
        </Text>
      </View>
      <Row style={styles.actions}>
        {progress ? (
          <Button
            icon={playIcon}
            label={state === 'started' ? 'Continue' : unstartedLabel}
            onPress={onOpenGuide}
            style={styles.action}
          />
        ) : (
          <Button
            icon={bookIcon}
            label="Read on the wiki"
            onPress={() => openUrl(getWikiArticleUrl(quest.wikiTitle))}
            style={styles.action}
          />
        )}
        <Touchable
          role="checkbox"
          aria-checked={isFinished}
          onPress={() => setQuestState(quest.id, isFinished ? null : 'finished')}
          style={[styles.action, styles.completeButton]}
        >
          <CheckboxMark isChecked={isFinished} />
          <Text variant="strong">{isFinished ? 'Completed' : 'Mark complete'}</Text>
        </Touchable>
      </Row>
      {progress === null && (
        <Text variant="small" color="textMuted">
          {hasSubquests
            ? 'The steps are in the subquests listed below.'
            : 'This quest has no steps yet. The wiki has a guide.'}
        </Text>
      )}
    </Container>
  );
}

const useStyles = createStylesHook(({ colors, gap, touchSize, isCompact }) => ({
  summary: { gap },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
  completeButton: {
    minHeight: touchSize,
    paddingHorizontal: isCompact ? SPACING.sm : SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));

import sendIcon from '@iconify-icons/lucide/send';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ValidationError } from 'yup';
import { describeBackendError } from '../../features/entitlement/backendErrors';
import { useDocument } from '../../features/storage/storageHooks';
import type { FeedbackKind } from '../../services/backendContract';
import { useServices } from '../../services/runtime';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen, ScrollBody } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { EmailField } from '../EmailField';
import { feedbackDraftDocument, type FeedbackDraft } from './feedbackDraft';

const KIND_OPTIONS: { value: FeedbackKind; label: string }[] = [
  { value: 'suggestion', label: 'Suggestion' },
  { value: 'bug', label: 'Bug report' },
];

const MESSAGE_PLACEHOLDERS: Record<FeedbackKind, string> = {
  suggestion: 'What would make Runeside better?',
  bug: 'What did you do, and what went wrong?',
};

interface FeedbackFormProps {
  isSending: boolean;
  error: Error | null;
  onSend: () => void;
  onEdit: () => void;
}

export function FeedbackForm({ isSending, error, onSend, onEdit }: FeedbackFormProps): ReactNode {
  const { device } = useServices();
  const [draft, updateDraft] = useDocument(feedbackDraftDocument);
  const invalidField = ValidationError.isError(error) ? error.path : null;
  const errorMessage = error === null ? null : describeBackendError(error);

  function editDraft(changes: Partial<FeedbackDraft>): void {
    updateDraft(changes);
    onEdit();
  }

  return (
    <Screen>
      <ScrollBody>
        <SegmentedControl
          options={KIND_OPTIONS}
          selectedValue={draft.kind}
          onSelect={(kind) => editDraft({ kind })}
        />
        <TextField
          label="Message"
          isLabelVisible
          multiline
          placeholder={MESSAGE_PLACEHOLDERS[draft.kind]}
          value={draft.message}
          error={invalidField === 'message' ? errorMessage : null}
          onChangeText={(message) => editDraft({ message })}
          style={styles.message}
        />
        <EmailField
          label="E-mail for a reply (optional)"
          value={draft.replyAddress}
          error={invalidField === 'replyAddress' ? errorMessage : null}
          onChangeText={(replyAddress) => editDraft({ replyAddress })}
        />
        {errorMessage !== null && invalidField === null && (
          <Banner tone="negative" message={`${errorMessage} Your message is saved here.`} />
        )}
        <Button label="Send" icon={sendIcon} isBusy={isSending} onPress={onSend} />
        <Text variant="small" color="textMuted" align="center">
          {`Your message includes: Runeside ${device.appVersion}, ${device.systemDescription}.`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { height: 160 } });

import mailCheckIcon from '@iconify-icons/lucide/mail-check';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useToolHost } from '../../host/ToolHost';
import { useRuntime } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { FullScreenHost } from '../host/FullScreenHost';
import { FeedbackForm } from './FeedbackForm';
import { sendFeedbackDraft } from './sendFeedbackDraft';

function FeedbackContent(): ReactNode {
  const runtime = useRuntime();
  const { navigateBack } = useToolHost();
  const submission = useMutation({ mutationFn: () => sendFeedbackDraft(runtime) });

  if (submission.isSuccess) {
    return (
      <ScrollBody>
        <EmptyState
          icon={mailCheckIcon}
          title="Thank you"
          message="Your message is on its way to the developer."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      </ScrollBody>
    );
  }
  return (
    <FeedbackForm
      isSending={submission.isPending}
      error={submission.error}
      onSend={() => submission.mutate()}
      onEdit={() => submission.isError && submission.reset()}
    />
  );
}

/** The route `/feedback`. */
export function FeedbackScreen(): ReactNode {
  return (
    <FullScreenHost title="Feedback">
      <FeedbackContent />
    </FullScreenHost>
  );
}

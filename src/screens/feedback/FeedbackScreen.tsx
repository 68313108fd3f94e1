import mailCheckIcon from '@iconify-icons/lucide/mail-check';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRuntime } from '../../services/runtime';
import { EmptyState } from '../../ui/EmptyState';
import { ScrollBody } from '../../ui/Screen';
import { FullScreenHost } from '../host/FullScreenHost';
import { navigateBack } from '../host/useFullScreenHost';
import { FeedbackForm } from './FeedbackForm';
import { sendFeedbackDraft } from './sendFeedbackDraft';

/** The route `/feedback`. */
export function FeedbackScreen(): ReactNode {
  const runtime = useRuntime();
  const submission = useMutation({ mutationFn: () => sendFeedbackDraft(runtime) });

  return (
    <FullScreenHost title="Feedback">
      {submission.isSuccess ? (
        <ScrollBody>
          <EmptyState
            icon={mailCheckIcon}
            title="Thank you"
            message="Your message is on its way to the developer."
            action={{ label: 'Done', onPress: navigateBack }}
          />
        </ScrollBody>
      ) : (
        <FeedbackForm
          isSending={submission.isPending}
          error={submission.error}
          onSend={() => submission.mutate()}
          onEdit={() => submission.isError && submission.reset()}
        />
      )}
    </FullScreenHost>
  );
}

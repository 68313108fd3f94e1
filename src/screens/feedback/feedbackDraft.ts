import { mixed, object, string } from 'yup';
import { defineDocument } from '../../features/storage/document';
import { FEEDBACK_KINDS, type Feedback, type FeedbackKind } from '../../services/backendContract';

export type FeedbackDraft = Pick<Feedback, 'kind' | 'message' | 'replyAddress'>;

/** The form's text as typed. It is kept until the backend has stored the message. */
export const feedbackDraftDocument = defineDocument<FeedbackDraft>({
  name: 'feedback-draft',
  version: 1,
  schema: object({
    kind: mixed<FeedbackKind>().oneOf(FEEDBACK_KINDS).required(),
    message: string().defined(),
    replyAddress: string().defined(),
  }).required(),
  defaultValue: { kind: 'suggestion', message: '', replyAddress: '' },
});

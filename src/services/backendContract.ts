// The input rules and error codes that the app's forms and `server/` share.
import { mixed, object, string, type InferType } from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const MAX_FEEDBACK_LENGTH = 5000;
const MAX_EMAIL_LENGTH = 254;
const MAX_DEVICE_TEXT_LENGTH = 100;

/** The `code` field of an error response. */
export type BackendErrorCode =
  | 'INVALID_REQUEST'
  | 'INVALID_SESSION'
  | 'INVALID_SIGNATURE'
  | 'CODE_INCORRECT'
  | 'CODE_EXPIRED'
  | 'EMAIL_REQUIRED'
  | 'REGION_UNSUPPORTED'
  | 'ALREADY_PURCHASED'
  | 'RATE_LIMITED'
  | 'MAIL_UNAVAILABLE'
  | 'UPSTREAM_UNAVAILABLE'
  | 'NOT_FOUND'
  | 'INTERNAL_ERROR';

export const FEEDBACK_KINDS = ['suggestion', 'bug'] as const;
export type FeedbackKind = (typeof FEEDBACK_KINDS)[number];

export const FEEDBACK_SUBJECTS: Record<FeedbackKind, string> = {
  suggestion: 'Runeside suggestion',
  bug: 'Runeside bug report',
};

const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';

/** Accepts an empty string. */
const optionalEmailSchema = string()
  .typeError(INVALID_EMAIL_MESSAGE)
  .trim()
  .lowercase()
  .max(MAX_EMAIL_LENGTH, `An address has at most ${MAX_EMAIL_LENGTH} characters.`)
  .email(INVALID_EMAIL_MESSAGE)
  .test(
    'has-top-level-domain',
    INVALID_EMAIL_MESSAGE,
    (address) => !address || address.lastIndexOf('.') > address.indexOf('@'),
  );

export const emailSchema = optionalEmailSchema.required('Enter your e-mail address.');

const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`;

export const signInCodeSchema = string()
  .typeError(INVALID_CODE_MESSAGE)
  .transform((code: unknown) => (typeof code === 'string' ? code.replace(/[\s-]/g, '') : code))
  .required(INVALID_CODE_MESSAGE)
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE);

export const feedbackSchema = object({
  kind: mixed<FeedbackKind>().oneOf(FEEDBACK_KINDS).required(),
  message: string()
    .trim()
    .required('Write a message first.')
    .max(MAX_FEEDBACK_LENGTH, 'Shorten the message to 5,000 characters, or send it by e-mail.'),
  /** Empty when the player wants no reply. */
  replyAddress: optionalEmailSchema.default(''),
  appVersion: string().max(MAX_DEVICE_TEXT_LENGTH).required(),
  systemDescription: string().max(MAX_DEVICE_TEXT_LENGTH).required(),
}).required();

export type Feedback = InferType<typeof feedbackSchema>;

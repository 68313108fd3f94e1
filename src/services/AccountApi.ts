import { object, string, type InferType } from 'yup';

export const sessionSchema = object({
  token: string().required(),
  userId: string().required(),
  /** Null for an anonymous session. */
  email: string().nullable().defined(),
}).required();

export type Session = InferType<typeof sessionSchema>;

export interface AccountApi {
  createAnonymousSession(): Promise<Session>;
  requestSignInCode(email: string): Promise<void>;
  createEmailSession(email: string, code: string): Promise<Session>;
  deleteSession(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

import { sessionSchema, type AccountApi, type Session } from '../../services/AccountApi';
import type { HttpClient } from '../http/HttpClient';
import { getAuthorizationHeaders, parseEmptyBody } from './backendRequests';

/** The backend answers only after its SMTP server has accepted the mail. */
const SIGN_IN_CODE_TIMEOUT_MS = 20_000;

function parseSession(body: unknown): Session {
  return sessionSchema.validateSync(body, { strict: true });
}

export function createAccountApi(httpClient: HttpClient, origin: string): AccountApi {
  function deleteResource(path: string, token: string): Promise<void> {
    return httpClient.requestJson(origin + path, parseEmptyBody, {
      method: 'DELETE',
      headers: getAuthorizationHeaders(token),
    });
  }

  return {
    createAnonymousSession: () =>
      httpClient.requestJson(`${origin}/auth/anonymous-sessions`, parseSession, {
        method: 'POST',
        body: {},
      }),
    requestSignInCode: (email) =>
      httpClient.requestJson(`${origin}/auth/codes`, parseEmptyBody, {
        method: 'POST',
        body: { email },
        timeoutMs: SIGN_IN_CODE_TIMEOUT_MS,
      }),
    createEmailSession: (email, code) =>
      httpClient.requestJson(`${origin}/auth/email-sessions`, parseSession, {
        method: 'POST',
        body: { email, code },
      }),
    deleteSession: (token) => deleteResource('/auth/session', token),
    deleteAccount: (token) => deleteResource('/auth/account', token),
  };
}

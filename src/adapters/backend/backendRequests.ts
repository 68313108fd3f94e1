export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

/** Rejects any content, so that a captive portal's page with status 200 is not a success. */
export function parseEmptyBody(body: unknown): void {
  if (body !== undefined) throw new TypeError('Expected an empty response body');
}

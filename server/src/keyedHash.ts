import { createHmac } from 'node:crypto';

/** HMAC-SHA-256. Without `secret`, a database dump does not reveal a guessable value. */
export function computeKeyedHash(secret: string, ...values: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest();
}

// The price responses have thousands of rows, for which a schema library takes 50 times as long as JSON.parse.

export type JsonObject = Record<string, unknown>;

export function readObject(value: unknown, fieldName: string): JsonObject {
  if (typeof value === 'object' && value !== null) return value as JsonObject;
  throw new TypeError(`Field "${fieldName}" is not an object`);
}

export function readArray(value: unknown, fieldName: string): unknown[] {
  if (Array.isArray(value)) return value;
  throw new TypeError(`Field "${fieldName}" is not an array`);
}

export function readString(value: unknown, fieldName: string): string {
  if (typeof value === 'string') return value;
  throw new TypeError(`Field "${fieldName}" is not a string`);
}

export function readNumber(value: unknown, fieldName: string): number {
  if (typeof value === 'number') return value;
  throw new TypeError(`Field "${fieldName}" is not a number`);
}

export function readTimeMs(value: unknown, fieldName: string): number {
  const timeMs = Date.parse(readString(value, fieldName));
  if (Number.isNaN(timeMs)) throw new TypeError(`Field "${fieldName}" is not a date`);
  return timeMs;
}

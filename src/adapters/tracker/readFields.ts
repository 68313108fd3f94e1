export type JsonObject = Record<string, unknown>;

export function readObject(value: unknown, fieldName: string): JsonObject {
  if (typeof value !== 'object' || value === null) {
    throw new TypeError(`Tracker field "${fieldName}" is not an object`);
  }
  return value as JsonObject;
}

export function readNumber(value: unknown, fieldName: string): number {
  if (typeof value !== 'number')
    throw new TypeError(`Tracker field "${fieldName}" is not a number`);
  return value;
}

export function readTimeMs(value: unknown, fieldName: string): number {
  const timeMs = typeof value === 'string' ? Date.parse(value) : NaN;
  if (Number.isNaN(timeMs)) throw new TypeError(`Tracker field "${fieldName}" is not a date`);
  return timeMs;
}

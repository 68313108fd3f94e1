import { ValidationError, type Schema } from 'yup';
import { ApiError } from './errors';

/** Normalises and validates a body or query, and throws `INVALID_REQUEST` when it is invalid. */
export function parseRequest<Value>(schema: Schema<Value>, input: unknown): Value {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup's casts throw a TypeError for some values, such as an array in place of a string.
    const message = ValidationError.isError(error)
      ? `${error.path || 'body'}: ${error.message}`
      : 'A field has an invalid name or type';
    throw new ApiError('INVALID_REQUEST', message);
  }
}

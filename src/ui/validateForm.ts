import { ValidationError, type Schema } from 'yup';

export interface FormValidation<Values> {
  /** Null when a field is invalid. */
  input: Values | null;
  errors: Partial<Record<keyof Values, string>>;
}

/** Validates every field, and returns one message per invalid field. */
export function validateForm<Values>(
  schema: Schema<Values>,
  values: object,
): FormValidation<Values> {
  try {
    return { input: schema.validateSync(values, { abortEarly: false }), errors: {} };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const entries = error.inner.map(({ path, message }) => [path, message]);
    return { input: null, errors: Object.fromEntries(entries) as FormValidation<Values>['errors'] };
  }
}

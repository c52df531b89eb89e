import { ValidationError, type AnyObject, type AnyObjectSchema, type InferType } from 'yup';
import { Problem, problems } from '../services/problem';

const MAX_FIELDS_REPORTED = 50;

const MAX_DEPTH = 20;

function nestsTooDeep(value: unknown, room = MAX_DEPTH): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (room === 0 || Object.values(value).some((inner) => nestsTooDeep(inner, room - 1)))
  );
}

/** Casts `input` with a shared schema, dropping fields that the schema does not name. */
export function validate<Schema extends AnyObjectSchema>(schema: Schema, input: unknown): InferType<Schema> {
  if (nestsTooDeep(input)) throw problems.invalid('La solicitud tiene demasiados niveles.');
  try {
    return schema.validateSync(input ?? {}, {
      stripUnknown: true,
      abortEarly: false,
      disableStackTrace: true,
    }) as AnyObject;
  } catch (error) {
    if (!(error instanceof ValidationError)) throw problems.invalid('La solicitud no tiene el formato esperado.');
    const failures = error.inner.slice(0, MAX_FIELDS_REPORTED);
    const fields = Object.fromEntries(failures.toReversed().map(({ path, message }) => [path || 'body', message]));
    throw new Problem(400, 'invalid', failures[0]?.message ?? error.message, fields);
  }
}

import { DatabaseError, UniqueConstraintError } from 'sequelize';
import { Problem, problems } from '../services/problem';

/** What the caller is told about an error. Anything unforeseen is a 500 that reveals nothing. */
export function problemFor(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof UniqueConstraintError) return problems.duplicate();
  const { status = 500, type } = error as { status?: number; type?: string };
  if (type === 'entity.too.large') return new Problem(413, 'too_large', 'La solicitud es demasiado grande.');
  // Class 22 is PostgreSQL's "data exception", such as a made-up cursor.
  const badData = error instanceof DatabaseError && (error.original as NodeJS.ErrnoException).code?.startsWith('22');
  if (badData || status === 400 || status === 415)
    return problems.invalid('La solicitud no tiene el formato esperado.');
  return new Problem(500, 'server_error', 'Ocurrió un error en el servidor. Inténtelo de nuevo en un momento.');
}

/** Database errors carry their SQL and its values, which may be personal, so only these parts are logged. */
export function loggable(error: unknown): object {
  const { name, message, stack } = error as Error;
  return { error: { name, message, stack } };
}

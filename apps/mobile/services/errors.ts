import type { ProblemBody } from '@treile/domain';
import { ValidationError } from 'yup';

/** An error whose message is written for the user. */
export class Failure extends Error {}

/** Our API answered with an error. */
export class ApiError extends Failure {
  constructor(
    readonly status: number,
    readonly problem: ProblemBody,
  ) {
    super(problem.message);
  }
}

/** Nothing answered, or something that is not our API did. */
export class Unreachable extends Failure {
  constructor() {
    super('No hay conexión con el servidor. Esta acción la necesita; inténtelo cuando tenga señal.');
  }
}

/** For `.catch` on anything that stores on the device. */
export function failAsStorageFull(cause: unknown): never {
  throw new Failure('No se guardó: el equipo no tiene espacio. Libere espacio y repita el cambio.', { cause });
}

export function messageOf(error: unknown): string {
  if (error instanceof Failure || error instanceof ValidationError) return error.message;
  console.error(error);
  return 'Algo falló en la aplicación. Inténtelo de nuevo.';
}

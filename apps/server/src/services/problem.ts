import { FILE_TOO_LARGE, type ProblemBody } from '@treile/domain';

/** A refusal that the caller can read and act on. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get body(): ProblemBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const problems = {
  invalid: (message: string, field?: string): Problem =>
    new Problem(400, 'invalid', message, field ? { [field]: message } : undefined),
  signedOut: (): Problem => new Problem(401, 'signed_out', 'Su sesión terminó. Ingrese nuevamente.'),
  forbidden: (): Problem => new Problem(403, 'forbidden', 'Su rol no permite esta acción.'),
  notFound: (message = 'El registro no existe o fue eliminado.'): Problem => new Problem(404, 'not_found', message),
  /** The request is well formed, but the record's state does not allow it. */
  conflict: (code: string, message: string): Problem => new Problem(409, code, message),
  duplicate: (message = 'El registro ya existe.', field?: string): Problem =>
    new Problem(409, 'duplicate', message, field ? { [field]: message } : undefined),
  locked: (): Problem =>
    problems.conflict('signed_and_locked', 'El registro ya está firmado. Para cambiarlo, cree una nueva versión.'),
  fileTooLarge: (): Problem => new Problem(413, 'too_large', FILE_TOO_LARGE),
  noSms: (): Problem => problems.invalid('Este servidor no envía SMS.', 'phone'),
  tooManyAttempts: (): Problem =>
    new Problem(429, 'too_many_attempts', 'Demasiados intentos. Espere unos minutos y vuelva a intentarlo.'),
};

/** For `.catch`: gives `fallback` in place of a 404. */
export function ifNotFound<Fallback>(fallback: Fallback): (error: unknown) => Fallback {
  return (error) => {
    if (error instanceof Problem && error.status === 404) return fallback;
    throw error;
  };
}

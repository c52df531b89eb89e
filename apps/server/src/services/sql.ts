import { QueryTypes } from 'sequelize';
import type { Scope } from './context';

/** Runs SQL with `$name` parameters, inside the scope's transaction if it has one. */
export function sql<Row extends object>(
  { services, transaction }: Omit<Scope, 'orgId'>,
  text: string,
  bind?: Record<string, unknown>,
): Promise<Row[]> {
  return services.db.query<Row>(text, { bind, transaction, type: QueryTypes.SELECT });
}
